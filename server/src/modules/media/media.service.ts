import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { getMediaFileName, PHOTO_VARIANTS } from './media-files.js';
import { encodePhoto } from './photo-encoder.js';
import { isValidPhotoSignature, type SignedPhotoRequest } from './photo-urls.js';
import type { PhotoSource } from './resize-photo.js';

function rejectStoreFailure(cause: unknown): never {
  throw new ProblemError('service_unavailable', 'the media store is unavailable', { cause });
}

/** Re-encodes and stores an upload, and returns its storage key. */
export async function storePhoto(
  context: AppContext,
  uploaderId: string,
  source: PhotoSource,
): Promise<string> {
  const contentByVariant = await encodePhoto(source);
  const storageKey = randomUUID();
  // The row comes first, so that the files of a failed or interrupted upload are purged like
  // those of any unattached one. Its key is disclosed only once both files exist.
  await context.database
    .insertInto('photos')
    .values({ uploader_id: uploaderId, storage_key: storageKey, created_at: context.clock.now() })
    .execute();
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      context.mediaStore.write(getMediaFileName(storageKey, variant), contentByVariant[variant]),
    ),
  ).catch(rejectStoreFailure);
  return storageKey;
}

export async function readSignedPhoto(
  context: AppContext,
  request: SignedPhotoRequest,
  signature: string,
): Promise<Buffer> {
  if (!isValidPhotoSignature(context, request, signature)) {
    throw new ProblemError('forbidden', 'signature is invalid or expired');
  }
  const fileName = getMediaFileName(request.storageKey, request.variant);
  const content = await context.mediaStore.read(fileName).catch(rejectStoreFailure);
  if (!content) throw new ProblemError('not_found', 'the photo has been deleted');
  return content;
}
