import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '@/adapters';
import {
  addDraftPhotos,
  MAX_PHOTO_COUNT,
  removeDraftPhoto,
  waitForPhotoImports,
} from '@/services/draft.service';
import { getPhotoUri } from '@/services/photo.service';
import { getDraft, updateDraft, type DraftKey } from '@/stores/draft.store';
import type { Photo } from '@/types/api.types';
import { playHaptic } from '@/utils/feedback';

import type { DraftContent } from './draft-content';

export type PhotoError = 'limitReached' | 'cameraDenied' | 'pickerFailed' | 'unreadable';

export interface DraftPhoto {
  key: string;
  source: Photo | { uri: string };
  remove: () => void;
}

function listDraftPhotos(
  key: DraftKey,
  draft: DraftContent,
  uploadedPhotos: Photo[],
): DraftPhoto[] {
  const { keptStorageKeys = [], photoNames } = draft;
  const keptPhotos = uploadedPhotos
    .filter((photo) => keptStorageKeys.includes(photo.storage_key))
    .map((photo) => ({
      key: photo.id,
      source: photo,
      remove: () =>
        void updateDraft(key, {
          keptStorageKeys: keptStorageKeys.filter((storageKey) => storageKey !== photo.storage_key),
        }),
    }));
  const newPhotos = photoNames.map((name) => ({
    key: name,
    source: { uri: getPhotoUri(name) },
    remove: () => void removeDraftPhoto(key, name),
  }));
  return [...keptPhotos, ...newPhotos];
}

/** A draft's photos and the actions that add one. `uploadedPhotos` belong to an edited record. */
export function useDraftPhotos(key: DraftKey, draft: DraftContent, uploadedPhotos: Photo[] = []) {
  const { camera, photoPicker } = useAdapters();
  const [error, setError] = useState<PhotoError | null>(null);
  /** How many photos the draft will hold when encoding ends; 0 while nothing is being encoded. */
  const [expectedCount, setExpectedCount] = useState(0);
  const isPickerOpenRef = useRef(false);

  const items = listDraftPhotos(key, draft, uploadedPhotos);
  const encodingCount = Math.max(0, expectedCount - items.length);
  const freeSlotCount = MAX_PHOTO_COUNT - items.length - encodingCount;

  function showError(photoError: PhotoError): void {
    playHaptic('refusal');
    setError(photoError);
  }

  async function importPhotos(pickedUris: string[]): Promise<void> {
    // Some Android gallery apps ignore the selection limit.
    if (pickedUris.length > freeSlotCount) showError('limitReached');
    const uris = pickedUris.slice(0, freeSlotCount);
    setExpectedCount(items.length + encodingCount + uris.length);
    await addDraftPhotos(key, uris).catch(() => showError('unreadable'));
    await waitForPhotoImports();
    setExpectedCount(0);
  }

  /** `uris` is null when the picker failed. */
  async function handlePickerResult(uris: string[] | null): Promise<void> {
    isPickerOpenRef.current = false;
    void updateDraft(key, { isPickingPhotos: false });
    if (uris) await importPhotos(uris);
    else showError('pickerFailed');
  }

  async function runPicker(pickUris: () => Promise<string[]>): Promise<void> {
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    await updateDraft(key, { isPickingPhotos: true });
    await handlePickerResult(await pickUris().catch(() => null));
  }

  async function addPhotos(source: 'camera' | 'gallery'): Promise<void> {
    if (freeSlotCount <= 0) return showError('limitReached');
    setError(null);
    if (source === 'gallery') return runPicker(() => photoPicker.pickFromGallery(freeSlotCount));
    if ((await camera.requestPermission()) !== 'granted') return showError('cameraDenied');
    return runPicker(() => photoPicker.takePhoto());
  }

  // Recovers the result of a pick during which the app was killed.
  const handlePendingResult = useEffectEvent(handlePickerResult);
  useEffect(() => {
    if (!getDraft(key)?.isPickingPhotos) return;
    void photoPicker
      .getPendingPhotos()
      .catch(() => null)
      .then((uris) => handlePendingResult(uris));
  }, [key, photoPicker]);

  return {
    items,
    encodingCount,
    freeSlotCount,
    /** A free slot ends the limit's error. */
    error: error === 'limitReached' && freeSlotCount > 0 ? null : error,
    takePhoto: () => void addPhotos('camera'),
    pickFromGallery: () => void addPhotos('gallery'),
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
