import type { Adapters } from '@/adapters';
import { getUserId } from '@/stores/session.store';
import { logUnexpectedError } from '@/utils/logger';
import { fetchMissedMessages, showMessageOnce } from './notification.service';
import { flushOutbox } from './outbox-scheduler';
import { startServices } from './startup';

const NOTIFICATION_MAX_AGE_MS = 24 * 60 * 60_000;

async function showMissedNotifications(): Promise<void> {
  for (const message of await fetchMissedMessages(NOTIFICATION_MAX_AGE_MS)) {
    await showMessageOnce(message);
  }
}

/** The background task. The system can run it in a process that has mounted no component. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  await startServices(adapters);
  if (getUserId() === null) return;
  await Promise.all([flushOutbox(), showMissedNotifications().catch(logUnexpectedError)]);
}
