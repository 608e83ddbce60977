import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { RATE_LIMITS } from '../../src/modules/rate-limits/rate-limits.service.js';
import {
  buildLostPetRequest,
  createLostPet,
  createSighting,
  listItemIds,
  listNotificationTypes,
  listPinIds,
  TEST_BBOX,
} from '../support/actions.js';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, otherUser;

beforeEach(async () => {
  owner = await createTestUser(server, { first_name: 'Camila' });
  otherUser = await createTestUser(server);
});

async function postLostPet(overrides) {
  return owner.post('/lostpets').send(await buildLostPetRequest(owner, overrides));
}

test('shows the notice and its contact note to other users', async () => {
  const lostPet = await createLostPet(owner);

  expect((await otherUser.get(`/lostpets/${lostPet.id}`)).body).toMatchObject({
    owner: { id: owner.id, first_name: 'Camila' },
    name: 'Mishi',
    status: 'active',
    contact_note: 'Ask at the bakery',
    photos: [{ url: expect.any(String) }],
  });
});

test('adds a pin', async () => {
  const lostPet = await createLostPet(owner);

  expect(await listPinIds(otherUser, '/lostpets')).toEqual([lostPet.id]);
});

test('emits the pin on the map stream', async () => {
  const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

  const lostPet = await createLostPet(owner);

  expect(await stream.waitForEvents(1)).toMatchObject([
    { event: 'pin_upserted', data: { id: lostPet.id, kind: 'lost_pet' } },
  ]);
});

test('returns 200 and the same notice on a replay', async () => {
  const request = await buildLostPetRequest(owner);
  const { body } = await owner.post('/lostpets').send(request).expect(201);

  expect(await owner.post('/lostpets').send(request)).toMatchObject({ status: 200, body });
});

test('ignores a status in the request', async () => {
  expect((await postLostPet({ status: 'closed' })).body.status).toBe('active');
});

test('returns 400 without a photo', async () => {
  expect((await postLostPet({ storage_keys: [] })).status).toBe(400);
});

test("stores nothing when a photo is another user's upload", async () => {
  const response = await postLostPet({ storage_keys: [await uploadPhoto(otherUser)] });

  expect(response.body.code).toBe('media_not_found');
  expect(await listItemIds(owner, '/me/lostpets')).toEqual([]);
});

test('returns 429 past the hourly limit', async () => {
  for (let index = 0; index < RATE_LIMITS.lost_pets.maxCount; index++) await createLostPet(owner);

  expect((await postLostPet()).status).toBe(429);
});

test.each([
  ['alerts a nearby volunteer who opted in', { lost_pet_alerts_on: true }, ['lost_pet_nearby']],
  ['does not alert a nearby volunteer by default', {}, []],
])('%s', async (_title, preferences, expectedTypes) => {
  await registerDevice(otherUser, preferences);

  await createLostPet(owner);
  await server.runQueuedJobs();

  expect(await listNotificationTypes(otherUser)).toEqual(expectedTypes);
});

test("lists only the caller's notices, newest first, with sighting counts", async () => {
  const olderLostPet = await createLostPet(owner);
  await createSighting(otherUser, olderLostPet);
  server.clock.advance(MINUTE_MS);
  const newerLostPet = await createLostPet(owner);
  await createLostPet(otherUser);

  expect((await owner.get('/me/lostpets')).body.items).toMatchObject([
    { id: newerLostPet.id, sighting_count: 0 },
    { id: olderLostPet.id, sighting_count: 1 },
  ]);
});
