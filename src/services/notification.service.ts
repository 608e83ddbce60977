import type { PushMessage } from '@/adapters';
import {
  getDeviceIdentity,
  isNotificationShown,
  markNotificationsShown,
} from '@/stores/device.store';
import type { PushMessage as ApiPushMessage } from '@/types/api.types';
import { logUnexpectedError } from '@/utils/logger';
import { parseNotificationData } from '@/utils/notification-data';
import { requestApi } from './api';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { getServerTime } from './server-clock';
import { getAdapters } from './service-adapters';

export function toPushMessage(notification: ApiPushMessage): PushMessage {
  const { id, type, subject_type, subject_id, title, body } = notification;
  return { title, body, data: { id, type, subject_type, subject_id } };
}

/** The inbox's recent, unread notifications whose subject is not finished, oldest first. */
export async function fetchMissedMessages(maxAgeMs: number): Promise<PushMessage[]> {
  const { items } = await requestApi('get', '/notifications');
  const minCreatedAt = getServerTime() - maxAgeMs;
  return items
    .filter((item) => !item.read_at && !item.is_stale)
    .filter((item) => Date.parse(item.created_at) >= minCreatedAt)
    .map(toPushMessage)
    .reverse();
}

/** Shows `message` as a local notification, unless this device has shown it before. */
export async function showMessageOnce({ title, body, data }: PushMessage): Promise<void> {
  const reference = parseNotificationData(data);
  if (!reference || isNotificationShown(reference.id)) return;
  await markNotificationsShown([reference.id]);
  const channelId = reference.type === 'emergency_nearby' ? 'emergency' : 'default';
  await getAdapters().notifications.showNotification({
    id: reference.id,
    title,
    body,
    channelId,
    data,
  });
}

/** Marks the notifications in `ids` as read, or all of them without `ids`. */
export async function markNotificationsRead(ids?: string[]): Promise<void> {
  await requestApi('post', '/notifications/read', { body: { ids } });
  await queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
}

function handleMessage(message: PushMessage): void {
  if (isNotificationShown(String(message.data.id))) return;
  // Besides the inbox, a notification can mean new points, a new status or a new flag.
  for (const queryKey of [queryKeys.notifications, queryKeys.me, queryKeys.flags]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  showMessageOnce(message).catch(logUnexpectedError);
}

export function startNotificationDelivery(): () => void {
  const { push } = getAdapters();
  push.registerDevice(getDeviceIdentity().pushToken).catch(logUnexpectedError);
  return push.onReceive(handleMessage);
}
