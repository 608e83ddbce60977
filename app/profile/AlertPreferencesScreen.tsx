import { useTranslation } from 'react-i18next';
import { AlertRadiusSection } from '@/components/alerts/AlertRadiusSection';
import { AlertTypesSection } from '@/components/alerts/AlertTypesSection';
import { NotificationPermissionBanner } from '@/components/alerts/NotificationPermissionBanner';
import { RadiusDiagram } from '@/components/alerts/RadiusDiagram';
import { Header, ScrollScreen } from '@/components/layout';
import { Banner, Card, SwitchRow, Text } from '@/components/ui';
import { useAlertsToggle } from '@/hooks/useAlertsToggle';
import { useDeviceSyncStore } from '@/services/device-sync';
import { usePreferences } from '@/stores/preferences.store';

export function AlertPreferencesScreen() {
  const { t } = useTranslation('notifications');
  const preferences = usePreferences();
  const { alertsOn, setAlertsOn } = useAlertsToggle();
  const hasSyncFailed = useDeviceSyncStore((state) => state.hasFailed);

  return (
    <ScrollScreen header={<Header title={t('alerts.title')} />}>
      <RadiusDiagram preferences={preferences} />
      <Card className="p-1">
        <SwitchRow
          icon="notifications-outline"
          title={t('alerts.toggle')}
          subtitle={t('alerts.privacy')}
          value={alertsOn}
          onValueChange={setAlertsOn}
        />
      </Card>
      {hasSyncFailed && (
        <Banner
          isAlert
          icon="cloud-offline"
          title={t('alerts.unsyncedTitle')}
          message={t('alerts.unsyncedMessage')}
        />
      )}
      {alertsOn ? (
        <>
          <NotificationPermissionBanner />
          <AlertRadiusSection />
          <AlertTypesSection />
        </>
      ) : (
        <Text variant="caption" tone="muted" className="px-4 text-center">
          {t('alerts.offNote')}
        </Text>
      )}
    </ScrollScreen>
  );
}
