import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '@/locales/i18n';
import { requestConfirmation } from '@/stores/overlay.store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean, confirmRemoval = confirmDiscard): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmRemoval()) navigation.dispatch(data.action);
  });
}
