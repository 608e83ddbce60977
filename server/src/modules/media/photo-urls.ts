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

function signPhotoRequest(context: AppContext, request: SignedPhotoRequest): string {
  const value = `${request.storageKey}/${request.variant}/${request.expires}`;
  return createSignature(context.config.jwtSecret, 'photo_url', value);
}

/** Expires in one to two hours. The URL is constant within an hour, so HTTP caches can reuse it. */
export function createPhotoUrl(
  context: AppContext,
  storageKey: string,
  variant: PhotoVariant,
): string {
  const hourIndex = Math.floor(context.clock.now().getTime() / HOUR_MS);
  const expires = ((hourIndex + 2) * HOUR_MS) / SECOND_MS;
  const signature = signPhotoRequest(context, { storageKey, variant, expires });
  const path = `/media/${storageKey}/${variant}?expires=${expires}&signature=${signature}`;
  return context.config.publicUrl + path;
}

export function isValidPhotoSignature(
  context: AppContext,
  request: SignedPhotoRequest,
  signature: string,
): boolean {
  const isExpired = request.expires * SECOND_MS <= context.clock.now().getTime();
  return !isExpired && isSameSignature(signature, signPhotoRequest(context, request));
}

/** Call only for a viewer who may see the photo's parent: the URLs need no other credential. */
export function createPhotoResponse(
  context: AppContext,
  photo: { id: string; storage_key: string },
): Photo {
  return {
    id: photo.id,
    storage_key: photo.storage_key,
    url: createPhotoUrl(context, photo.storage_key, 'full'),
    thumbnail_url: createPhotoUrl(context, photo.storage_key, 'thumbnail'),
  };
}
