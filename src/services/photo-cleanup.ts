import { useDraftStore } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { hasUnreadableState } from '@/stores/persisted-store';
import { deletePhotos } from './photo.service';
import { getAdapters } from './service-adapters';

function getReferencedPhotoNames(): Set<string> {
  const drafts = Object.values(useDraftStore.getState().draftsByUserId).flatMap((userDrafts) =>
    Object.values(userDrafts),
  );
  return new Set([
    ...drafts.flatMap((draft) => draft.photoNames),
    ...useOutboxStore.getState().items.flatMap((item) => item.photos.map((photo) => photo.name)),
  ]);
}

/** Deletes the files that no draft or outbox item names, such as those of an abandoned edit. */
export async function deleteUnreferencedPhotos(): Promise<void> {
  // A store that this release could not read may name any of the files.
  if (await hasUnreadableState()) return;
  const photoNames = await getAdapters().photoFiles.listPhotos();
  const referencedNames = getReferencedPhotoNames();
  await deletePhotos(photoNames.filter((name) => !referencedNames.has(name)));
}
