import { getDraft, type DraftKey } from '@/stores/draft.store';
import type { UpdateLostPetRequest, UpdateReportRequest } from '@/types/api.types';

import { requestApi } from './api';
import { discardDraft } from './draft.service';
import { uploadPhoto } from './photo.service';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** Uploads the draft's new photos, and resolves to the storage keys of all its photos in order. */
async function uploadDraftPhotos(key: DraftKey): Promise<string[]> {
  const draft = getDraft(key);
  if (!draft) throw new Error(`Draft "${key}" does not exist`);
  const storageKeys = [...(draft.keptStorageKeys ?? [])];
  for (const photoName of draft.photoNames) storageKeys.push(await uploadPhoto(photoName));
  return storageKeys;
}

async function completeEdit(key: DraftKey): Promise<void> {
  await discardDraft(key);
  void queryClient.invalidateQueries({ queryKey: queryKeys.map });
  void queryClient.invalidateQueries({ queryKey: queryKeys.me });
}

/** An edit bypasses the outbox: a failure rejects and leaves the draft in place. */
export async function saveReportEdit(id: string, changes: UpdateReportRequest): Promise<void> {
  const key = `report_edit:${id}` as const;
  const body = { ...changes, storage_keys: await uploadDraftPhotos(key) };
  const report = await requestApi('patch', '/reports/{id}', { path: { id }, body });
  queryClient.setQueryData(queryKeys.report(id), report);
  await completeEdit(key);
}

export async function saveLostPetEdit(id: string, changes: UpdateLostPetRequest): Promise<void> {
  const key = `lost_pet_edit:${id}` as const;
  const body = { ...changes, storage_keys: await uploadDraftPhotos(key) };
  const lostPet = await requestApi('patch', '/lostpets/{id}', { path: { id }, body });
  queryClient.setQueryData(queryKeys.lostPet(id), lostPet);
  await completeEdit(key);
}
