import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button, EmptyState, IconButton, Text } from '@/components/ui';
import { useInbox } from '@/hooks/useInbox';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { markNotificationsRead } from '@/services/notification.service';
import { markNotificationsShown } from '@/stores/device.store';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { getErrorMessage } from '@/utils/error-message';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const { t } = useTranslation('notifications');
  const inbox = useInbox();
  const { firstPage, unreadCount } = inbox;
  const openNotification = useOpenNotification();
  const openPreferences = () => navigation.navigate('AlertPreferences');
  const markAllRead = useMutation({
    mutationFn: () => markNotificationsRead(),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  // The background task must not show what the user has already seen here.
  useEffect(() => {
    if (firstPage) void markNotificationsShown(firstPage.items.map((item) => item.id));
  }, [firstPage]);

  return (
    <Screen>
      <Header
        title={t('inbox.title')}
        trailing={
          <IconButton icon="options-outline" label={t('alerts.title')} onPress={openPreferences} />
        }
      />
      <PagedList
        list={inbox}
        skeletonLeading="avatar"
        header={
          unreadCount > 0 && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="strong">{t('inbox.unreadCount', { count: unreadCount })}</Text>
              <Button
                variant="text"
                size="small"
                icon="checkmark-done"
                label={t('inbox.markAllRead')}
                isLoading={markAllRead.isPending}
                onPress={markAllRead.mutate}
                className="-mr-3"
              />
            </View>
          )
        }
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{ label: t('inbox.chooseAlerts'), onPress: openPreferences }}
          />
        }
      />
    </Screen>
  );
}
