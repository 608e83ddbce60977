import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SwitchRow } from '@/components/ui';
import { useAlertsToggle } from '@/hooks/useAlertsToggle';
import { usePreferences } from '@/stores/preferences.store';
import { formatDistance } from '@/utils/format';

export function PreferenceRows() {
  const { t } = useTranslation(['community', 'notifications', 'safety']);
  const navigation = useNavigation();
  const { alertRadiusMeters } = usePreferences();
  const { alertsOn, setAlertsOn } = useAlertsToggle();

  return (
    <Card className="p-1">
      <SwitchRow
        icon="notifications-outline"
        title={t('profile.alertsWithin', { distance: formatDistance(alertRadiusMeters) })}
        value={alertsOn}
        onValueChange={setAlertsOn}
      />
      <ListRow
        hasChevron
        icon="options-outline"
        title={t('notifications:alerts.title')}
        onPress={() => navigation.navigate('AlertPreferences')}
      />
      <ListRow
        hasChevron
        icon="ban-outline"
        title={t('safety:blocks.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </Card>
  );
}
