import type { OutboxItem } from '@/stores/outbox.schemas';
import { setOutboxProgress, updateOutboxItem } from '@/stores/outbox.store';
import { hasErrorCode } from '@/utils/api-error';
import { requestApi } from './api';
import { uploadPhoto } from './photo.service';

/** Uploads the photos that have no `storageKey`, persisting each key before the next upload. */
async function uploadPhotos(item: OutboxItem, signal: AbortSignal): Promise<string[]> {
  const { clientUuid, userId } = item;
  const photos = [...item.photos];
  const storageKeys: string[] = [];
  for (const [index, { name, storageKey: storedKey }] of item.photos.entries()) {
    const onProgress = (fraction: number) => {
      // axios throttles progress events, so one can arrive after its upload has ended.
      if (signal.aborted || storageKeys.length > index) return;
      setOutboxProgress(clientUuid, (index + fraction) / photos.length);
    };
    const storageKey = storedKey ?? (await uploadPhoto(name, { signal, userId, onProgress }));
    photos[index] = { name, storageKey };
    await updateOutboxItem(clientUuid, { photos: [...photos] });
    onProgress(1);
    storageKeys.push(storageKey);
  }
  return storageKeys;
}

async function uploadAndCreate(item: OutboxItem, signal: AbortSignal): Promise<{ id: string }> {
  const { content, userId } = item;
  const fields = {
    client_uuid: item.clientUuid,
    observed_at: new Date(item.createdAt).toISOString(),
    storage_keys: await uploadPhotos(item, signal),
  };
  const options = { signal, userId };
  switch (content.kind) {
    case 'report':
      return requestApi('post', '/reports', {
        ...options,
        body: { ...content.payload, ...fields },
      });
    case 'lost_pet':
      return requestApi('post', '/lostpets', {
        ...options,
        body: { ...content.payload, ...fields },
      });
    case 'sighting':
      return requestApi('post', '/sightings', {
        ...options,
        body: { ...content.payload, ...fields },
      });
  }
}

/** Performs the remaining steps of `item`, and resolves to the record that the server created. */
export async function deliverOutboxItem(item: OutboxItem, signal: AbortSignal) {
  try {
    return await uploadAndCreate(item, signal);
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) throw error;
  }
  // The server deletes an upload that stays unattached for 24 hours.
  const photos = item.photos.map(({ name }) => ({ name, storageKey: null }));
  await updateOutboxItem(item.clientUuid, { photos });
  return uploadAndCreate({ ...item, photos }, signal);
}
