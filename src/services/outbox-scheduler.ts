import type { OutboxItem } from '@/stores/outbox.schemas';
import { getUserOutboxItems, useOutboxProgressStore } from '@/stores/outbox.store';
import { getUserId } from '@/stores/session.store';
import { logUnexpectedError } from '@/utils/logger';
import { sendOutboxItem } from './outbox.service';
import { subscribeToResume } from './query-client';

/** Bounds the timer when the device's clock has been set back since an item failed. */
const MAX_TIMER_DELAY_MS = 60 * 60_000;

/** The signed-in user's pending items that have no running attempt. */
function getIdleItems(): OutboxItem[] {
  const progressByClientUuid = useOutboxProgressStore.getState();
  return getUserOutboxItems(getUserId()).filter(
    (item) => item.status === 'pending' && !(item.clientUuid in progressByClientUuid),
  );
}

/** Items are sent concurrently, so that one which fails or stalls does not delay the others. */
async function sendItems(items: OutboxItem[]): Promise<void> {
  await Promise.all(items.map((item) => sendOutboxItem(item).catch(logUnexpectedError)));
}

/** Attempts every pending item now, except those for which a `Retry-After` is still running. */
export function flushOutbox(): Promise<void> {
  return sendItems(getIdleItems().filter((item) => item.rateLimitedUntil <= Date.now()));
}

/** Flushes now, on foreground and on reconnect, and retries each item when its backoff ends. */
export function startOutboxScheduler(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendDueItems(): void {
    void sendItems(getIdleItems().filter((item) => item.nextAttemptAt <= Date.now()));
    scheduleRetry();
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    const delaysMs = getIdleItems().map((item) => item.nextAttemptAt - Date.now());
    if (delaysMs.length === 0) return;
    retryTimer = setTimeout(sendDueItems, Math.min(...delaysMs, MAX_TIMER_DELAY_MS));
  }

  // Every attempt adds a progress entry when it starts and removes it when it ends.
  const unsubscribeProgress = useOutboxProgressStore.subscribe(scheduleRetry);
  const unsubscribeResume = subscribeToResume(flushOutbox);
  void flushOutbox();
  scheduleRetry();

  return () => {
    unsubscribeProgress();
    unsubscribeResume();
    clearTimeout(retryTimer);
  };
}
