import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createPhotoUrls } from '../../src/modules/media/photo-urls.js';
import { createImage, createJpeg, postPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

const upload = async (content) => postPhoto(await createTestUser(server), content);

async function readStoredMetadata(content, variant = 'full') {
  const { body } = await upload(content);
  const url = createPhotoUrls(server.context, body.storage_key)[variant];
  return sharp((await server.anonymous.get(url).expect(200)).body).metadata();
}

test.each(['full', 'thumbnail'])('removes EXIF data from the %s file', async (variant) => {
  const content = await createJpeg({ progressive: true });
  expect((await sharp(content).metadata()).exif).toBeDefined();

  expect((await readStoredMetadata(content, variant)).exif).toBeUndefined();
});

test('applies the EXIF orientation', async () => {
  const content = await createJpeg({ width: 64, height: 48, orientation: 6 });

  expect(await readStoredMetadata(content)).toMatchObject({ width: 48, height: 64 });
});

test.each([
  ['full', { width: 1200, height: 1600 }],
  ['thumbnail', { width: 300, height: 400 }],
])('scales the %s file to %j', async (variant, expectedSize) => {
  const content = await createJpeg({ width: 3000, height: 4000 });

  expect(await readStoredMetadata(content, variant)).toMatchObject(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const content = await createJpeg({ width: 64, height: 48 });

  expect(await readStoredMetadata(content)).toMatchObject({ width: 64, height: 48 });
});

test.each([
  ['a PNG', () => createImage(8, 8).png().toBuffer()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['an empty file', () => Buffer.alloc(0)],
  [
    'a truncated JPEG',
    async () => (await createJpeg({ width: 900, height: 900 })).subarray(0, -2000),
  ],
  [
    'a truncated JPEG above 1600 px',
    async () => (await createJpeg({ width: 2000, height: 2000 })).subarray(0, -2000),
  ],
])('returns 415 for %s', async (_name, createContent) => {
  const response = await upload(await createContent());

  expect(response.body).toMatchObject({ status: 415, code: 'unsupported_media_type' });
});

test('returns 413 for a file one byte over 10 MB', async () => {
  const response = await upload(Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

test('returns 413 for more than 50 megapixels', async () => {
  const response = await upload(await createImage(10_000, 5001).jpeg().toBuffer());

  expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

test('returns 400 when the field is not named photo', async () => {
  const user = await createTestUser(server);

  await user
    .post('/media')
    .attach('image', await createJpeg(), 'photo.jpg')
    .expect(400);
});

test('returns 400 for a truncated multipart body', async () => {
  const user = await createTestUser(server);

  await user
    .post('/media')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc')
    .expect(400);
});

test('stores nothing for a refused upload', async () => {
  await upload(Buffer.from('not an image'));

  expect(await server.listMediaFiles()).toEqual([]);
});

describe('when the resize process cannot start', () => {
  beforeEach(() => {
    vi.stubEnv('NODE_OPTIONS', '--unknown-option');
    return () => vi.unstubAllEnvs();
  });

  test.each([
    [201, 1600],
    [503, 1601],
  ])('returns %i for a width of %i px', async (expectedStatus, width) => {
    const response = await upload(await createJpeg({ width }));

    expect(response.status).toBe(expectedStatus);
  });
});
