const MAX_PHOTO_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.8;

interface PhotoSize {
  width: number;
  height: number;
}

/** Limits the longer edge to `MAX_PHOTO_EDGE_PIXELS`, keeping the aspect ratio. Never upscales. */
export function calculatePhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
