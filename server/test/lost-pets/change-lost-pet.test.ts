import { beforeEach, describe, expect, test } from 'vitest';
import { hideLostPet, restoreLostPet } from '../../src/modules/lost-pets/lost-pet-moderation.js';
import {
  blockUser,
  createLostPet,
  createSighting,
  listNotificationTypes,
  listPinIds,
  runInTransaction,
  TEST_BBOX,
} from '../support/actions.js';
import { openEventStream } from '../support/event-stream.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, spotter, otherUser, lostPet;

beforeEach(async () => {
  owner = await createTestUser(server);
  spotter = await createTestUser(server, { first_name: 'Mateo' });
  otherUser = await createTestUser(server);
  lostPet = await createLostPet(owner);
});

const getPath = () => `/lostpets/${lostPet.id}`;
const patchLostPet = (user, changes) => user.patch(getPath()).send(changes);
const postClosing = (user, body) => user.post(`${getPath()}/close`).send(body);

describe('editing', () => {
  test('changes only the given fields and sets edited_at', async () => {
    const response = await patchLostPet(owner, { name: 'Michi' });

    expect(response.body).toEqual({
      ...lostPet,
      name: 'Michi',
      edited_at: TEST_START_TIME.toISOString(),
    });
  });

  test('leaves edited_at null for an empty request', async () => {
    expect((await patchLostPet(owner, {})).body.edited_at).toBeNull();
  });

  test('orders kept and new photos as listed', async () => {
    const storageKeys = [await uploadPhoto(owner), lostPet.photos[0].storage_key];

    const response = await patchLostPet(owner, { storage_keys: storageKeys });

    expect(response.body.photos.map((photo) => photo.storage_key)).toEqual(storageKeys);
  });

  test('emits pin_removed in the viewport that the pin leaves', async () => {
    const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

    await patchLostPet(owner, { lat: -34.5, lng: -56 }).expect(200);

    await expect
      .poll(() => stream.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ event: 'pin_removed', data: { id: lostPet.id } });
  });

  test('returns 403 to another user', async () => {
    expect((await patchLostPet(otherUser, { name: 'Michi' })).status).toBe(403);
  });

  test('returns 409 when notice status is closed', async () => {
    await postClosing(owner).expect(200);

    expect((await patchLostPet(owner, { name: 'Michi' })).status).toBe(409);
  });
});

describe('closing', () => {
  test('records whether the pet was found', async () => {
    const response = await postClosing(owner, { was_found: true });

    expect(response.body).toMatchObject({ status: 'closed', was_found: true });
  });

  test('removes the pin at once', async () => {
    await postClosing(owner).expect(200);

    expect(await listPinIds(otherUser, '/lostpets')).toEqual([]);
  });

  test.each([
    { was_found: true, type: 'lost_pet_found' },
    { was_found: false, type: 'lost_pet_closed' },
  ])('sends $type once to the author of two sightings', async ({ was_found, type }) => {
    await createSighting(spotter, lostPet);
    await createSighting(spotter, lostPet);

    await postClosing(owner, { was_found }).expect(200);

    expect(await listNotificationTypes(spotter)).toEqual([type]);
  });

  test("leaves the notice readable by a sighting's author and not by a third user", async () => {
    await createSighting(spotter, lostPet);

    await postClosing(owner).expect(200);

    expect((await spotter.get(getPath())).status).toBe(200);
    expect((await otherUser.get(getPath())).status).toBe(404);
  });

  test.each(['user', 'moderator'])('returns 403 to another account with role %s', async (role) => {
    expect((await postClosing(await createTestUser(server, { role }))).status).toBe(403);
  });

  test('returns 409 when notice status is closed', async () => {
    await postClosing(owner).expect(200);

    expect((await postClosing(owner)).status).toBe(409);
  });
});

describe('moderation', () => {
  test('hiding leaves the notice readable by its owner only', async () => {
    await runInTransaction(server, hideLostPet, lostPet.id);

    expect((await owner.get(getPath())).body.status).toBe('hidden');
    expect((await otherUser.get(getPath())).status).toBe(404);
  });

  test('hiding emits pin_removed on the map stream', async () => {
    const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

    await runInTransaction(server, hideLostPet, lostPet.id);

    await expect
      .poll(() => stream.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ event: 'pin_removed', data: { id: lostPet.id } });
  });

  test('restoring returns the pin of an active notice', async () => {
    await runInTransaction(server, hideLostPet, lostPet.id);

    await runInTransaction(server, restoreLostPet, lostPet.id);

    expect(await listPinIds(otherUser, '/lostpets')).toEqual([lostPet.id]);
  });

  test('restoring leaves a closed notice closed', async () => {
    await postClosing(owner).expect(200);
    await runInTransaction(server, hideLostPet, lostPet.id);

    await runInTransaction(server, restoreLostPet, lostPet.id);

    expect((await owner.get(getPath())).body.status).toBe('closed');
  });
});

test.each(['', '/stream'])(
  'GET /lostpets/{id}%s returns 404 to a user who has blocked the owner',
  async (suffix) => {
    await blockUser(otherUser, owner);

    expect((await otherUser.get(getPath() + suffix)).status).toBe(404);
  },
);
