import { HOUR_MS, SECOND_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { createSignature, isSameSignature } from '../../signature.js';
import type { PhotoVariant } from './media-files.js';
import type { Photo } from './media.schemas.js';

export interface SignedPhotoRequest {
  storageKey: string;
  variant: PhotoVariant;
  /** Epoch seconds. */
  expires: number;
}

/** Each variant gets its own half of one MAC, since signing dominates the cost of a card list. */
function signPhoto(
  context: AppContext,
  storageKey: string,
  expires: number,
): Record<PhotoVariant, string> {
  const mac = createSignature(context.config.jwtSecret, 'photo_url', `${storageKey}/${expires}`);
  const middleIndex = Math.floor(mac.length / 2);
  return { thumbnail: mac.slice(0, middleIndex), full: mac.slice(middleIndex) };
}

/** They expire in one to two hours, and are constant within an hour so that caches can reuse them. */
export function createPhotoUrls(context: AppContext, storageKey: string) {
  const hourIndex = Math.floor(context.clock.now().getTime() / HOUR_MS);
  const expires = ((hourIndex + 2) * HOUR_MS) / SECOND_MS;
  const signatures = signPhoto(context, storageKey, expires);
  const createUrl = (variant: PhotoVariant) =>
    `${context.config.publicUrl}/media/${storageKey}/${variant}?expires=${expires}&signature=${signatures[variant]}`;
  return { full: createUrl('full'), thumbnail: createUrl('thumbnail') };
}

export function isValidPhotoSignature(
  context: AppContext,
  { storageKey, variant, expires }: SignedPhotoRequest,
  signature: string,
): boolean {
  const isExpired = expires * SECOND_MS <= context.clock.now().getTime();
  return !isExpired && isSameSignature(signature, signPhoto(context, storageKey, expires)[variant]);
}

/** Call only for a viewer who may see the photo's parent: the URLs need no other credential. */
export function createPhotoResponse(
  context: AppContext,
  photo: { id: string; storage_key: string },
): Photo {
  const urls = createPhotoUrls(context, photo.storage_key);
  return {
    id: photo.id,
    storage_key: photo.storage_key,
    url: urls.full,
    thumbnail_url: urls.thumbnail,
  };
}
