import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Tag, Text } from '@/components/ui';
import type { OutboxItem } from '@/stores/outbox.schemas';
import { getErrorCodeMessage } from '@/utils/error-message';

/** These codes have a text that describes what the outbox does next, instead of asking for a retry. */
const OUTBOX_ERROR_CODES = [
  'no_connection',
  'rate_limited',
  'service_unavailable',
  'internal_error',
] as const;

interface OutboxItemStatusProps {
  item: OutboxItem;
  /** Undefined unless an attempt is running. */
  progress: number | undefined;
}

export function OutboxItemStatus({ item, progress }: OutboxItemStatusProps) {
  const { t } = useTranslation('outbox');
  const { lastErrorCode, photos } = item;

  function getStatusText(): string {
    if (progress !== undefined) {
      const index = photos.findIndex((photo) => photo.storageKey === null);
      if (index === -1) return t('status.sending');
      return t('status.uploading', { number: index + 1, total: photos.length });
    }
    if (lastErrorCode === null) return t('status.waiting');
    const outboxCode = OUTBOX_ERROR_CODES.find((code) => code === lastErrorCode);
    return outboxCode ? t(`errors.${outboxCode}`) : getErrorCodeMessage(lastErrorCode);
  }

  return (
    <View className="items-start gap-1.5">
      {item.status === 'refused' ? (
        <Tag tone="emergency" icon="close-circle" label={t('status.refused')} />
      ) : (
        <Tag tone="warning" icon="cloud-upload" label={t('status.pending')} />
      )}
      <Text variant="caption" tone="muted">
        {getStatusText()}
      </Text>
      {progress !== undefined && (
        <ProgressBar label={t('status.progress')} value={progress} className="self-stretch" />
      )}
    </View>
  );
}
