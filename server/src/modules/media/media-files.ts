import type { MediaStore } from '../../gateways/media-store.js';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function getMediaFileName(storageKey: string, variant: PhotoVariant): string {
  return `${storageKey}-${variant}.jpg`;
}

export async function deleteMediaFiles(mediaStore: MediaStore, storageKey: string): Promise<void> {
  await Promise.all(
    PHOTO_VARIANTS.map((variant) => mediaStore.delete(getMediaFileName(storageKey, variant))),
  );
}
