import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { isConnectionError } from '@/utils/api-error';

import { Banner } from './Banner';
import { Button } from './Button';

interface StaleDataBannerProps {
  /** The error of the last refresh, if it failed. */
  error: unknown;
  onRetry: () => void;
  /** Replaces the default, such as with the date of the cached data. */
  message?: string;
  className?: string;
}

/** Goes above cached data. Renders nothing while the phone is online and the refresh succeeded. */
export function StaleDataBanner({ error, onRetry, message, className }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !error) return null;

  const isOffline = !isOnline || isConnectionError(error);
  return (
    <Banner
      isAlert
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t(isOffline ? 'state.offlineBannerTitle' : 'state.refreshFailedTitle')}
      message={message ?? t('state.staleMessage')}
      className={className}
    >
      {isOnline && (
        <Button
          size="small"
          variant="outline"
          icon="refresh"
          label={t('actions.retry')}
          onPress={onRetry}
          className="bg-card"
        />
      )}
    </Banner>
  );
}
