import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters';
import { enableAlerts } from '@/services/alerts.service';
import { showSnackbar } from '@/stores/overlay.store';
import { updatePreferences, usePreferences } from '@/stores/preferences.store';

/** The state and handler of an alerts switch. A refused permission links to the system settings. */
export function useAlertsToggle() {
  const { t } = useTranslation(['notifications', 'common']);
  const { links } = useAdapters();
  const { alertsOn } = usePreferences();

  async function setAlertsOn(isOn: boolean): Promise<void> {
    if (!isOn) return updatePreferences({ alertsOn: false });
    if (await enableAlerts()) return;
    showSnackbar(t('alerts.permissionRefused'), {
      label: t('common:actions.openSettings'),
      onPress: links.openSettings,
    });
  }

  return { alertsOn, setAlertsOn };
}
