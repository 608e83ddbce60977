import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';
import type { NoticeClosing } from '@/hooks/detail/useNoticeClosing';

export function CloseNoticeDialog({ name, closing }: { name: string; closing: NoticeClosing }) {
  const { t } = useTranslation(['lostPet', 'common']);
  const { closeNotice, dismissDialog } = closing;
  return (
    <Dialog
      icon="paw"
      tone="lost_pet"
      title={t('close.title', { name })}
      message={t('close.message')}
      onDismiss={dismissDialog}
    >
      <Button icon="heart" label={t('close.found', { name })} onPress={() => closeNotice(true)} />
      <Button variant="outline" label={t('close.notFound')} onPress={() => closeNotice(false)} />
      <Button variant="text" label={t('common:actions.cancel')} onPress={dismissDialog} />
    </Dialog>
  );
}
