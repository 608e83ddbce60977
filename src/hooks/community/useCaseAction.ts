import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/services/query-keys';
import { refreshAfterVisibilityChange, sendCaseAction } from '@/services/safety.service';
import { requestConfirmation, showSnackbar } from '@/stores/overlay.store';
import type { ModerationCase } from '@/types/api.types';
import type { IconName } from '@/types/icon.types';
import { hasErrorCode } from '@/utils/api-error';
import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';
import { getContentStatus, type CaseAction } from '@/utils/moderation';

export const CASE_ACTION_ICONS: Record<CaseAction, IconName> = {
  hide: 'eye-off',
  dismiss: 'close-circle',
  suspend: 'person-remove',
  restore: 'eye',
  unsuspend: 'person-add',
};

/** `confirmAction` asks first. `pendingAction` is set until the queue has been reloaded. */
export function useCaseAction(moderationCase: ModerationCase) {
  const { t } = useTranslation('safety');
  const name = moderationCase.author.display_name;

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: CaseAction) => sendCaseAction(moderationCase.id, action),
    onSuccess: (_updatedCase, action) => {
      playHaptic('success');
      showSnackbar(t(`moderation.actions.${action}.success`, { name }));
    },
    onError: (error) => {
      playHaptic('refusal');
      const isOutdated = hasErrorCode(error, 'invalid_state') || hasErrorCode(error, 'not_found');
      showSnackbar(isOutdated ? t('moderation.changed') : getErrorMessage(error));
    },
    onSettled: () => refreshAfterVisibilityChange(queryKeys.flags),
  });

  async function confirmAction(action: CaseAction): Promise<void> {
    const message = t(`moderation.actions.${action}.message`, { name });
    const alsoHides = action === 'suspend' && getContentStatus(moderationCase) === 'visible';
    const isConfirmed = await requestConfirmation({
      title: t(`moderation.actions.${action}.title`, { name }),
      message: alsoHides ? `${message} ${t('moderation.alsoHides')}` : message,
      confirmLabel: t(`moderation.actions.${action}.label`),
      icon: CASE_ACTION_ICONS[action],
      isDestructive: action === 'hide' || action === 'suspend',
    });
    if (isConfirmed) mutate(action);
  }

  return { confirmAction, pendingAction: isPending ? variables : undefined };
}
