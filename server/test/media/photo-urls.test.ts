import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { createPhotoUrls } from '../../src/modules/media/photo-urls.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

async function createSignedUrl() {
  const storageKey = await uploadPhoto(await createTestUser(server));
  return createPhotoUrls(server.context, storageKey).thumbnail;
}

test('serves a JPEG without a token', async () => {
  await server.anonymous
    .get(await createSignedUrl())
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
});

test('is valid for at least an hour', async () => {
  server.clock.advance(59 * MINUTE_MS);
  const url = await createSignedUrl();

  server.clock.advance(HOUR_MS);

  await server.anonymous.get(url).expect(200);
});

test('expires within two hours', async () => {
  const url = await createSignedUrl();

  server.clock.advance(2 * HOUR_MS);

  await server.anonymous.get(url).expect(403);
});

test.each([
  ['storage key', '/media/', '/media/0'],
  ['variant', 'thumbnail', 'full'],
  ['expiry', 'expires=', 'expires=9'],
  ['signature', 'signature=', 'signature=%C3%A9'],
])('returns 403 for an altered %s', async (_name, text, replacement) => {
  const url = await createSignedUrl();

  await server.anonymous.get(url.replace(text, replacement)).expect(403);
});

test('returns 404 once the file is deleted', async () => {
  const url = await createSignedUrl();
  await server.database.deleteFrom('photos').execute();

  await server.runPeriodicJobs();

  await server.anonymous.get(url).expect(404);
});

test('starts with PUBLIC_URL when that is set', () => {
  const config = { ...server.context.config, publicUrl: 'https://api.example.com' };

  const url = createPhotoUrls({ ...server.context, config }, 'key').full;

  expect(url).toMatch(/^https:\/\/api\.example\.com\/media\/key\/full\?/);
});
