import type { PermissionAdapter } from './permission.types';
import type { Unsubscribe } from './subscription.types';

/** Android channel identifiers. `emergency` has the highest importance. */
export type NotificationChannelId = 'default' | 'emergency';

/** Unvalidated: it may have been written by an earlier release. */
export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  /** Showing an identifier again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  channelId: NotificationChannelId;
  data: NotificationData;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** Creates or renames the channels. Android 13 shows no permission prompt before this call. */
  configureChannels(names: Record<NotificationChannelId, string>): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** The data of the notification whose tap launched the app. Returned once. */
  consumeLaunchTap(): NotificationData | null;
  onTap(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
}

/** The app's half of the push interface; the server implements `send`. */
export interface PushGateway {
  registerDevice(token: string): Promise<void>;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
}
