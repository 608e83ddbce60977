import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/services/query-keys';
import { refreshAfterVisibilityChange, unblockUser } from '@/services/safety.service';
import { requestConfirmation, showSnackbar } from '@/stores/overlay.store';
import type { Block } from '@/types/api.types';
import { getErrorMessage } from '@/utils/error-message';

export function useUnblockUser({ blocked_id: userId, first_name: name }: Block) {
  const { t } = useTranslation('safety');
  const { mutate, isPending } = useMutation({
    mutationFn: () => unblockUser(userId),
    onSuccess: () => {
      showSnackbar(t('blocks.success', { name }));
      return refreshAfterVisibilityChange(queryKeys.blocks);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.unblock'),
      icon: 'eye',
    });
    if (isConfirmed) mutate();
  }

  return { confirmUnblock, isUnblocking: isPending };
}
