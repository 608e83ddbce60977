import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { markNotificationsRead } from '@/services/notification.service';
import { isDeepEqual } from '@/utils/deep-equal';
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
      const topRoute = navigation.getState()?.routes.at(-1);
      const isOpen = topRoute?.name === name && isDeepEqual(topRoute.params, params);
      // `navigate` would replace the params of an open detail screen, and with them its unsent note.
      if (!isOpen) navigation.dispatch(StackActions.push(name, params));
      markNotificationsRead([reference.id]).catch(logUnexpectedError);
    },
    [navigation],
  );
}
