import pLimit from 'p-limit';
import sharp from 'sharp';
import { ProblemError } from '../../http/problem.js';
import type { PhotoVariant } from './media-files.js';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 400;

// The settings below guard resources of the whole process: native memory, and libuv's four
// threads, which file reads and password hashing need too.
const limitConcurrency = pLimit(2);
sharp.cache(false);
sharp.concurrency(1);
// Only the JPEG decoder ever parses an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

/** A file path or the file's content. */
export type PhotoSource = string | Buffer;

function rejectUndecodablePhoto(): never {
  throw new ProblemError('unsupported_media_type', 'photo must be a complete JPEG file');
}

/** sharp writes no metadata unless asked to, so the output has no EXIF, XMP or ICC data. */
function resizePhoto(source: PhotoSource, edgePixels: number): Promise<Buffer> {
  // 'error' accepts the harmless warnings that some cameras' files raise, but not truncation.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();
}

export async function encodePhoto(source: PhotoSource): Promise<Record<PhotoVariant, Buffer>> {
  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodablePhoto);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ProblemError('payload_too_large', `photo (${width}x${height}) exceeds 50 megapixels`);
  }
  return limitConcurrency(async () => {
    const full = await resizePhoto(source, FULL_EDGE_PIXELS).catch(rejectUndecodablePhoto);
    return { full, thumbnail: await resizePhoto(full, THUMBNAIL_EDGE_PIXELS) };
  });
}
