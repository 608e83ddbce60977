import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { markNotificationsRead } from '@/services/notification.service';
import { logUnexpectedError } from '@/utils/logger';
import { getNotificationRoute, parseNotificationData } from '@/utils/notification-data';

/** Returns a function that opens a notification's subject and marks the notification as read. */
export function useOpenNotification(): (data: unknown) => void {
  const navigation = useNavigation();
  return useCallback(
    (data) => {
      const reference = parseNotificationData(data);
      if (!reference) return;
      const { name, params } = getNotificationRoute(reference);
      navigation.dispatch(CommonActions.navigate(name, params));
      markNotificationsRead([reference.id]).catch(logUnexpectedError);
    },
    [navigation],
  );
}
