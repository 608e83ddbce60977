import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters';
import { showSnackbar } from '@/stores/overlay.store';

/** Returns a function that opens the dialer. A device without one shows the number instead. */
export function useCallPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return (phone) => {
    links
      .openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)
      .catch(() => showSnackbar(t('call.unavailable', { phone })));
  };
}
