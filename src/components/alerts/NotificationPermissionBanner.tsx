import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters';
import { Banner, Button } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Shown while alerts are on, when the system no longer allows notifications. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation(['notifications', 'common']);
  const { links } = useAdapters();
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="notifications-off"
      title={t('alerts.permissionTitle')}
      message={t('alerts.permissionMessage')}
    >
      <Button
        size="small"
        variant="outline"
        label={t('common:actions.openSettings')}
        onPress={links.openSettings}
        className="bg-card"
      />
    </Banner>
  );
}
