import { getDraft, removeDraft, updateDraft, type DraftKey } from '@/stores/draft.store';
import { getUserId, requireUserId } from '@/stores/session.store';
import { deletePhotos, importPhoto } from './photo.service';

export const MAX_PHOTO_COUNT = 3;

const pendingImports = new Set<Promise<void>>();

async function addDraftPhoto(key: DraftKey, sourceUri: string, isOriginalDraft: () => boolean) {
  const photoName = await importPhoto(sourceUri);
  const photoNames = isOriginalDraft() ? getDraft(key)?.photoNames : undefined;
  if (photoNames && photoNames.length < MAX_PHOTO_COUNT) {
    await updateDraft(key, { photoNames: [...photoNames, photoName] });
  } else {
    await deletePhotos([photoName]);
  }
}

async function importDraftPhotos(key: DraftKey, sourceUris: readonly string[]): Promise<void> {
  const userId = requireUserId();
  await updateDraft(key, {});
  const clientUuid = getDraft(key)?.clientUuid;
  // The draft can be discarded, or its user can sign out, while a photo is being encoded.
  const isOriginalDraft = () => getUserId() === userId && getDraft(key)?.clientUuid === clientUuid;
  const errors: unknown[] = [];
  // One at a time: each decoded camera photo takes about 50 MB.
  for (const sourceUri of sourceUris) {
    await addDraftPhoto(key, sourceUri, isOriginalDraft).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Re-encodes picked photos and appends them to the draft, up to `MAX_PHOTO_COUNT`. When one is
 * unreadable, it adds the others and then rejects.
 */
export function addDraftPhotos(key: DraftKey, sourceUris: readonly string[]): Promise<void> {
  const pendingImport = importDraftPhotos(key, sourceUris).finally(() => {
    pendingImports.delete(pendingImport);
  });
  pendingImports.add(pendingImport);
  return pendingImport;
}

export async function waitForPhotoImports(): Promise<void> {
  await Promise.allSettled([...pendingImports]);
}

export async function removeDraftPhoto(key: DraftKey, photoName: string): Promise<void> {
  const photoNames = getDraft(key)?.photoNames ?? [];
  await updateDraft(key, { photoNames: photoNames.filter((name) => name !== photoName) });
  await deletePhotos([photoName]);
}

export async function discardDraft(key: DraftKey): Promise<void> {
  const photoNames = getDraft(key)?.photoNames ?? [];
  await removeDraft(requireUserId(), key);
  await deletePhotos(photoNames);
}
