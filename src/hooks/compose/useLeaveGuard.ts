import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { discardDraft } from '@/services/draft.service';
import type { DraftKey } from '@/stores/draft.store';
import { showActionSheet } from '@/stores/overlay.store';

interface GuardedForm {
  draftKey: DraftKey;
  isEdit: boolean;
  hasChanges: () => boolean;
}

/**
 * Asks before a form with changes closes. `showPreviousStep` handles Android's back button, which
 * dispatches `GO_BACK`; the close button and the iOS swipe dispatch `POP`.
 */
export function useLeaveGuard(form: GuardedForm, showPreviousStep: (() => void) | null): void {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();

  function discardAndLeave(action: NavigationAction): void {
    void discardDraft(form.draftKey);
    navigation.dispatch(action);
  }

  async function confirmDiscardingEdit(action: NavigationAction): Promise<void> {
    if (await confirmDiscard()) discardAndLeave(action);
  }

  function offerKeepingDraft(action: NavigationAction): void {
    showActionSheet({
      title: t('leave.title'),
      actions: [
        {
          label: t('leave.keep'),
          icon: 'bookmark-outline',
          onPress: () => navigation.dispatch(action),
        },
        {
          label: t('leave.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => discardAndLeave(action),
        },
      ],
    });
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' && showPreviousStep) showPreviousStep();
    else if (!form.hasChanges()) discardAndLeave(action);
    else if (form.isEdit) void confirmDiscardingEdit(action);
    else offerKeepingDraft(action);
  });
}
