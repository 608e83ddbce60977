import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isConnectionError } from '@/utils/api-error';
import { getErrorMessage } from '@/utils/error-message';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  className?: string;
}

/** A failed load with Retry. A request that got no response shows as offline. */
export function ErrorState({ error, onRetry, isRetrying, className }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  const title = t(isOffline ? 'state.offlineTitle' : 'state.errorTitle');
  useAnnouncement(title);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'emergency'}
      title={title}
      message={isOffline ? t('state.offlineMessage') : getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
      className={className}
    />
  );
}
