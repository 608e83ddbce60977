import sharp from 'sharp';

export const FULL_EDGE_PIXELS = 1600;

sharp.cache(false);
sharp.concurrency(1);
// Only the JPEG decoder ever parses an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

/** A file path or the file's content. */
export type PhotoSource = string | Buffer;

/** Reads only the header. Resolves to `null` when `source` is not a JPEG file. */
export function readPhotoSize(
  source: PhotoSource,
): Promise<{ width: number; height: number } | null> {
  return sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
}

/**
 * Resolves to `null` when `source` cannot be decoded. sharp writes no metadata unless asked to, so
 * the output has no EXIF, XMP or ICC data.
 */
export function resizePhoto(source: PhotoSource, edgePixels: number): Promise<Buffer | null> {
  // 'error' accepts the harmless warnings that some cameras' files raise, but not truncation.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => null);
}
