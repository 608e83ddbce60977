import type { Draft } from '@/stores/draft.store';
import type { Photo } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';

/** The part of a draft that a form reads and writes. */
export type DraftContent = Pick<
  Draft,
  'values' | 'position' | 'photoNames' | 'keptStorageKeys' | 'step'
>;

/** A report or notice on the server. */
export interface EditedRecord extends Coordinate {
  photos: Photo[];
}

/** Returns what a form starts with: `values`, and in an edit the pin and photos of `record`. */
export function createInitialContent(values: Draft['values'], record?: EditedRecord): DraftContent {
  return {
    values,
    position: record ? { lat: record.lat, lng: record.lng, isManual: false } : null,
    photoNames: [],
    keptStorageKeys: record?.photos.map((photo) => photo.storage_key),
    step: 0,
  };
}

/** A fix that the app took by itself is not a change. */
function hasPinChanged({ position }: DraftContent, initial: DraftContent): boolean {
  if (!position) return false;
  if (!initial.position) return position.isManual;
  return position.lat !== initial.position.lat || position.lng !== initial.position.lng;
}

/** True when discarding `draft` would lose something that the user entered. */
export function hasDraftChanges(draft: DraftContent | undefined, initial: DraftContent): boolean {
  if (!draft) return false;
  const fieldNames = Object.keys(draft.values) as (keyof Draft['values'])[];
  return (
    draft.photoNames.length > 0 ||
    draft.keptStorageKeys?.length !== initial.keptStorageKeys?.length ||
    fieldNames.some((name) => draft.values[name] !== initial.values[name]) ||
    hasPinChanged(draft, initial)
  );
}
