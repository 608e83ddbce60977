import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

import { useItemMutation } from './useItemMutation';

/** Belongs to the screen: a footer remounts, losing its state, when large text makes it scroll. */
export function useNoticeClosing(id: string) {
  const { t } = useTranslation('lostPet');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const mutation = useItemMutation<boolean>(
    queryKeys.lostPet(id),
    (wasFound) =>
      requestApi('post', '/lostpets/{id}/close', { path: { id }, body: { was_found: wasFound } }),
    () => t('close.done'),
  );

  return {
    isDialogOpen,
    isPending: mutation.isPending,
    openDialog: () => setIsDialogOpen(true),
    dismissDialog: () => setIsDialogOpen(false),
    closeNotice(wasFound: boolean) {
      setIsDialogOpen(false);
      mutation.mutate(wasFound);
    },
  };
}

export type NoticeClosing = ReturnType<typeof useNoticeClosing>;
