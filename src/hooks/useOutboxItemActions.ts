import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { discardOutboxItem, sendOutboxItem } from '@/services/outbox.service';
import { getDraftKey, moveOutboxItemToDraft } from '@/services/submit.service';
import { getDraft } from '@/stores/draft.store';
import type { OutboxItem } from '@/stores/outbox.schemas';
import { findOutboxItem } from '@/stores/outbox.store';
import { requestConfirmation, showSnackbar } from '@/stores/overlay.store';
import { createOpenDraftAction } from '@/utils/draft-route';
import { playHaptic } from '@/utils/feedback';

export function useOutboxItemActions(item: OutboxItem) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();

  async function sendItem(): Promise<void> {
    playHaptic('send');
    // `useOutboxSnackbars` reports the other outcomes.
    const { status } = await sendOutboxItem(item);
    if (status === 'queued' && findOutboxItem(item.clientUuid))
      showSnackbar(t('result.stillQueued'));
  }

  async function discardItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t(`discard.title.${item.content.kind}`),
      message: t('discard.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOutboxItem(item.clientUuid);
  }

  async function editItem(): Promise<void> {
    const draftKey = getDraftKey(item.content);
    const isConfirmed =
      !getDraft(draftKey) ||
      (await requestConfirmation({
        title: t('replaceDraft.title'),
        message: t('replaceDraft.message'),
        confirmLabel: t('replaceDraft.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await moveOutboxItemToDraft(item);
    navigation.dispatch(createOpenDraftAction(draftKey));
  }

  return { sendItem, discardItem, editItem };
}
