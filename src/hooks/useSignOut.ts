import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/session.service';
import { requestConfirmation } from '@/stores/overlay.store';
import { useOutboxItems } from './useOutboxItems';

/** Returns a function that signs out. With unsent items, it asks first. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('outbox');
  const count = useOutboxItems().filter((item) => item.status === 'pending').length;

  return async () => {
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        icon: 'cloud-offline',
        title: t('signOut.title', { count }),
        message: t('signOut.message', { count }),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
