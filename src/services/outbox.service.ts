import type { OutboxItem } from '@/stores/outbox.schemas';
import {
  clearOutboxProgress,
  findOutboxItem,
  removeOutboxItem,
  setOutboxProgress,
  updateOutboxItem,
} from '@/stores/outbox.store';
import { hasErrorCode, toApiError, type ApiError } from '@/utils/api-error';
import { calculateRetrySchedule, isRefusal } from '@/utils/outbox-rules';
import { deliverOutboxItem } from './outbox-delivery';
import { deletePhotos } from './photo.service';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

export type SendOutcome =
  /** `id` is null when an earlier attempt created the record and it has been deleted since. */
  | { status: 'sent'; id: string | null }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError };

interface Attempt {
  outcome: Promise<SendOutcome>;
  abortController: AbortController;
}

type OutcomeListener = (item: OutboxItem, outcome: SendOutcome) => void;

const attemptsByClientUuid = new Map<string, Attempt>();
const outcomeListeners = new Set<OutcomeListener>();

export function subscribeToOutcomes(listener: OutcomeListener): () => void {
  outcomeListeners.add(listener);
  return () => void outcomeListeners.delete(listener);
}

async function deleteItem(item: OutboxItem): Promise<void> {
  await removeOutboxItem(item.clientUuid);
  await deletePhotos(item.photos.map((photo) => photo.name));
}

async function completeItem(item: OutboxItem, id: string | null): Promise<SendOutcome> {
  for (const queryKey of [
    queryKeys.me,
    queryKeys.map,
    queryKeys.lostPets,
    queryKeys.leaderboards,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  await deleteItem(item);
  return { status: 'sent', id };
}

async function recordFailure(item: OutboxItem, error: ApiError): Promise<SendOutcome> {
  if (isRefusal(error)) {
    await updateOutboxItem(item.clientUuid, { status: 'refused', lastErrorCode: error.code });
    return { status: 'refused', error };
  }
  const failureCount = item.failureCount + 1;
  await updateOutboxItem(item.clientUuid, {
    failureCount,
    // The item is next visible after its user has signed in, when `session_ended` no longer applies.
    lastErrorCode: error.code === 'session_ended' ? null : error.code,
    ...calculateRetrySchedule(failureCount, error, Date.now()),
  });
  return { status: 'queued' };
}

async function runAttempt(item: OutboxItem, signal: AbortSignal): Promise<SendOutcome> {
  const outcome = await deliverOutboxItem(item, signal).then(
    ({ id }) => completeItem(item, id),
    (error: unknown) =>
      hasErrorCode(error, 'already_processed')
        ? completeItem(item, null)
        : recordFailure(item, toApiError(error)),
  );
  outcomeListeners.forEach((listener) => listener(item, outcome));
  return outcome;
}

/** Makes one attempt, whatever the backoff. A call during an attempt joins that attempt. */
export function sendOutboxItem(item: OutboxItem): Promise<SendOutcome> {
  const { clientUuid } = item;
  const runningAttempt = attemptsByClientUuid.get(clientUuid);
  if (runningAttempt) return runningAttempt.outcome;

  const abortController = new AbortController();
  setOutboxProgress(clientUuid, 0);
  const outcome = runAttempt(item, abortController.signal).finally(() => {
    abortController.abort();
    attemptsByClientUuid.delete(clientUuid);
    clearOutboxProgress(clientUuid);
  });
  attemptsByClientUuid.set(clientUuid, { outcome, abortController });
  return outcome;
}

/** Aborts the item's attempt, if one is running, and deletes the item with its photo files. */
export async function discardOutboxItem(clientUuid: string): Promise<void> {
  attemptsByClientUuid.get(clientUuid)?.abortController.abort();
  const item = findOutboxItem(clientUuid);
  if (item) await deleteItem(item);
}
