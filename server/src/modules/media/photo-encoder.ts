import pLimit from 'p-limit';
import { ProblemError } from '../../http/problem.js';
import type { PhotoVariant } from './media-files.js';
import { FULL_EDGE_PIXELS, readPhotoSize, resizePhoto, type PhotoSource } from './resize-photo.js';
import { resizeInChildProcess } from './resize-process.js';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_EDGE_PIXELS = 400;

// These guard resources of the whole process: memory, and libuv's four threads, which file reads
// and password hashing need too.
const limitThreads = pLimit(2);
const limitChildProcesses = pLimit(1);

function rejectUndecodablePhoto(): never {
  throw new ProblemError('unsupported_media_type', 'photo must be a complete JPEG file');
}

export async function encodePhoto(source: PhotoSource): Promise<Record<PhotoVariant, Buffer>> {
  const { width, height } = (await readPhotoSize(source)) ?? rejectUndecodablePhoto();
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ProblemError('payload_too_large', `photo (${width}x${height}) exceeds 50 megapixels`);
  }
  // The app uploads nothing larger than FULL_EDGE_PIXELS, so its photos never wait for a process.
  const full =
    Math.max(width, height) > FULL_EDGE_PIXELS
      ? await limitChildProcesses(resizeInChildProcess, source)
      : await limitThreads(resizePhoto, source, FULL_EDGE_PIXELS);
  const thumbnail = full && (await limitThreads(resizePhoto, full, THUMBNAIL_EDGE_PIXELS));
  return full && thumbnail ? { full, thumbnail } : rejectUndecodablePhoto();
}
