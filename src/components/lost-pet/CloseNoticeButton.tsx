import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterButton } from '@/components/detail/FooterButton';
import { Button, Dialog } from '@/components/ui';
import { useItemMutation } from '@/hooks/detail/useItemMutation';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { LostPetCard } from '@/types/api.types';

export function CloseNoticeButton({ lostPet: { id, name } }: { lostPet: LostPetCard }) {
  const { t } = useTranslation(['lostPet', 'common']);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const mutation = useItemMutation<boolean>(
    queryKeys.lostPet(id),
    (wasFound) =>
      requestApi('post', '/lostpets/{id}/close', { path: { id }, body: { was_found: wasFound } }),
    () => t('close.done'),
  );
  const dismissDialog = () => setIsDialogOpen(false);

  function closeNotice(wasFound: boolean): void {
    dismissDialog();
    mutation.mutate(wasFound);
  }

  return (
    <>
      <FooterButton
        icon="checkmark-circle"
        label={t('close.action')}
        isLoading={mutation.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="paw"
          tone="lost_pet"
          title={t('close.title', { name })}
          message={t('close.message')}
          onDismiss={dismissDialog}
        >
          <Button
            icon="heart"
            label={t('close.found', { name })}
            onPress={() => closeNotice(true)}
          />
          <Button
            variant="outline"
            label={t('close.notFound')}
            onPress={() => closeNotice(false)}
          />
          <Button variant="text" label={t('common:actions.cancel')} onPress={dismissDialog} />
        </Dialog>
      )}
    </>
  );
}
