import sharp from 'sharp';
import type { TestUser } from './test-user.js';

interface JpegOptions {
  width?: number;
  height?: number;
  /** EXIF orientation, 1 to 8. */
  orientation?: number;
  progressive?: boolean;
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#c08040' } });
}

/** A JPEG with GPS coordinates in its EXIF data, as a phone's camera writes it. */
export function createJpeg(options: JpegOptions = {}): Promise<Buffer> {
  const { width = 64, height = 48, orientation = 1, progressive = false } = options;
  return createImage(width, height)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 0/1' } })
    .jpeg({ progressive })
    .toBuffer();
}

export function postPhoto(user: Pick<TestUser, 'post'>, content: Buffer) {
  return user
    .post('/media')
    .attach('photo', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

/** Uploads a small JPEG and returns its storage key. */
export async function uploadPhoto(user: Pick<TestUser, 'post'>): Promise<string> {
  const response = await postPhoto(user, await createJpeg()).expect(201);
  return (response.body as { storage_key: string }).storage_key;
}
