import * as Notifications from 'expo-notifications';
import type { NotificationData, NotificationsAdapter } from '../notification.types';
import { toPermissionStatus } from './permission-status';

/** Clears the stored response, which would otherwise count as a launch tap later. */
function consumeResponse(response: Notifications.NotificationResponse): NotificationData {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

export function createNotifications(): NotificationsAdapter {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),
    // iOS has no channels: there the library resolves without doing anything.
    async configureChannels(names) {
      await Notifications.setNotificationChannelAsync('default', {
        name: names.default,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync('emergency', {
        name: names.emergency,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    },
    async showNotification({ id, title, body, channelId, data }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { channelId },
      });
    },
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
    consumeLaunchTap() {
      const response = Notifications.getLastNotificationResponse();
      return response && consumeResponse(response);
    },
    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },
  };
}
