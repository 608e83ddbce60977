import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Text, TouchableCard } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServerTime } from '@/hooks/useServerTime';
import type { Notification } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { formatAge } from '@/utils/format';
import { getNotificationStyle } from './notification-styles';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const now = useServerTime();
  const isLargeText = useIsLargeText();
  const { title, body, type, is_stale: isStale } = notification;
  const isUnread = notification.read_at === null;
  const { icon, tone } = getNotificationStyle(type);
  const details = [formatAge(notification.created_at, now), isStale && t('inbox.stale')].filter(
    Boolean,
  );

  return (
    <TouchableCard
      label={[isUnread && t('inbox.unread'), title, body, ...details].filter(Boolean).join(', ')}
      onPress={onPress}
      className={mergeClassNames('gap-3', !isLargeText && 'flex-row items-start')}
    >
      <IconCircle icon={icon} tone={isStale ? 'neutral' : tone} isSolid={isUnread && !isStale} />
      <View className={mergeClassNames('gap-0.5', !isLargeText && 'flex-1')}>
        <View className="flex-row items-start gap-2">
          <Text className={mergeClassNames('flex-1', isUnread ? 'font-bold' : 'font-medium')}>
            {title}
          </Text>
          {isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent" />}
        </View>
        {body !== '' && (
          <Text variant="caption" tone={isUnread ? 'default' : 'muted'}>
            {body}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {details.join(' · ')}
        </Text>
      </View>
    </TouchableCard>
  );
}
