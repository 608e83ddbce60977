import {
  getDraft,
  getUserDrafts,
  removeDraft,
  updateDraft,
  type DraftKey,
} from '@/stores/draft.store';
import type { OutboxContent, OutboxItem } from '@/stores/outbox.schemas';
import { addOutboxItem, removeOutboxItem, useOutboxStore } from '@/stores/outbox.store';
import { requireUserId } from '@/stores/session.store';
import { discardDraft, waitForPhotoImports } from './draft.service';
import { sendOutboxItem, type SendOutcome } from './outbox.service';
import { getServerTime } from './server-clock';
import { getAdapters } from './service-adapters';

/** How long a form waits for the first attempt, which then continues without it. */
const SUBMIT_TIMEOUT_MS = 10_000;

const submissionsByDraftKey = new Map<DraftKey, Promise<SendOutcome>>();
const awaitedClientUuids = new Set<string>();

/** True while a form waits for the item's first attempt, and will show its outcome. */
export function isAwaitedByForm(item: OutboxItem): boolean {
  return awaitedClientUuids.has(item.clientUuid);
}

export function getDraftKey(content: OutboxContent): DraftKey {
  return content.kind === 'sighting' ? `sighting:${content.payload.lost_pet_id}` : content.kind;
}

async function moveDraftToOutbox(key: DraftKey, content: OutboxContent): Promise<OutboxItem> {
  const userId = requireUserId();
  await waitForPhotoImports();
  const draft = getUserDrafts(userId)[key];
  if (!draft) throw new Error(`Draft "${key}" does not exist`);
  const item: OutboxItem = {
    clientUuid: draft.clientUuid,
    userId,
    content,
    photos: draft.photoNames.map((name) => ({ name, storageKey: null })),
    createdAt: draft.createdAt ?? getServerTime(),
    status: 'pending',
    failureCount: 0,
    lastErrorCode: null,
    nextAttemptAt: 0,
    rateLimitedUntil: 0,
  };
  await addOutboxItem(item);
  await removeDraft(userId, key);
  return item;
}

/**
 * Turns a refused item back into the draft of its form, replacing any other draft there. It keeps
 * the `clientUuid`, so the server still deduplicates if an earlier attempt did create the record.
 */
export async function moveOutboxItemToDraft(item: OutboxItem): Promise<void> {
  const key = getDraftKey(item.content);
  const { lat, lng, ...values } = item.content.payload;
  const storedNames = await getAdapters().photoFiles.listPhotos();
  if (getDraft(key)?.clientUuid !== item.clientUuid) await discardDraft(key);
  await updateDraft(key, {
    clientUuid: item.clientUuid,
    values,
    position: { lat, lng, isManual: true },
    photoNames: item.photos.map((photo) => photo.name).filter((name) => storedNames.includes(name)),
    createdAt: item.createdAt,
  });
  await removeOutboxItem(item.clientUuid);
}

/** Both moves write the destination first, so a kill between the two writes leaves a duplicate. */
export async function removeDraftsOfOutboxItems(): Promise<void> {
  for (const { userId, clientUuid, content } of useOutboxStore.getState().items) {
    const key = getDraftKey(content);
    if (getUserDrafts(userId)[key]?.clientUuid === clientUuid) await removeDraft(userId, key);
  }
}

function waitForOutcome(attempt: Promise<SendOutcome>): Promise<SendOutcome> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'queued' }), SUBMIT_TIMEOUT_MS);
    attempt.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function runSubmission(key: DraftKey, content: OutboxContent): Promise<SendOutcome> {
  const item = await moveDraftToOutbox(key, content);
  awaitedClientUuids.add(item.clientUuid);
  const outcome = await waitForOutcome(sendOutboxItem(item)).finally(() => {
    awaitedClientUuids.delete(item.clientUuid);
  });
  if (outcome.status === 'refused') await moveOutboxItemToDraft(item);
  return outcome;
}

/**
 * Moves the draft's photos and `content` into the outbox and makes the first attempt. The draft is
 * gone from then on, and returns if the outcome is `refused`. Concurrent calls share one outcome.
 */
export function submitDraft(key: DraftKey, content: OutboxContent): Promise<SendOutcome> {
  const submission =
    submissionsByDraftKey.get(key) ??
    runSubmission(key, content).finally(() => submissionsByDraftKey.delete(key));
  submissionsByDraftKey.set(key, submission);
  return submission;
}
