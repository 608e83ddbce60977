import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useInbox } from '@/hooks/useInbox';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { unreadCount } = useInbox();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <IconButton
        variant="floating"
        icon="notifications-outline"
        label={unreadCount > 0 ? t('bell.unreadLabel', { count: unreadCount }) : t('bell.label')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={{ pointerEvents: 'none' }}
          className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-emergency px-1"
        >
          {/* A scaled number would cover the bell, so large text gets a plain dot. */}
          {!isLargeText && (
            <Text variant="tag" tone="white">
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
