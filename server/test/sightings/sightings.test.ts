import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { RATE_LIMITS } from '../../src/modules/rate-limits/rate-limits.service.js';
import { hideSighting, restoreSighting } from '../../src/modules/sightings/sighting-moderation.js';
import {
  blockUser,
  createLostPet,
  createSighting,
  listItemIds,
  postSighting,
  runInTransaction,
} from '../support/actions.js';
import { openEventStream } from '../support/event-stream.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, spotter, otherUser, lostPet;

beforeEach(async () => {
  owner = await createTestUser(server);
  spotter = await createTestUser(server, { first_name: 'Mateo' });
  otherUser = await createTestUser(server);
  lostPet = await createLostPet(owner);
});

const getSightingsPath = () => `/sightings?lost_pet_id=${lostPet.id}`;

describe('creating', () => {
  test('attaches up to 3 photos', async () => {
    const storageKeys = await Promise.all([1, 2, 3].map(() => uploadPhoto(spotter)));

    const sighting = await createSighting(spotter, lostPet, { storage_keys: storageKeys });

    expect(sighting.photos.map((photo) => photo.storage_key)).toEqual(storageKeys);
  });

  test('returns 400 for 4 photos', async () => {
    const storageKeys = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(spotter)));

    expect((await postSighting(spotter, lostPet, { storage_keys: storageKeys })).status).toBe(400);
  });

  test('stores and notifies a retried sighting once', async () => {
    await owner
      .put(`/devices/${randomUUID()}`)
      .send({ push_token: 'owner-token', alerts_on: false })
      .expect(200);
    const request = { client_uuid: randomUUID(), storage_keys: [await uploadPhoto(spotter)] };

    const responses = await Promise.all(
      [1, 2, 3].map(() => postSighting(spotter, lostPet, request)),
    );
    await server.runQueuedJobs();

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
    expect(await listItemIds(owner, getSightingsPath())).toHaveLength(1);
    expect(server.pushGateway.sends).toMatchObject([
      { tokenList: ['owner-token'], data: { type: 'sighting_added', subject_id: lostPet.id } },
    ]);
  });

  test('returns 410 for a retry after the notice is deleted', async () => {
    const request = { client_uuid: randomUUID() };
    await createSighting(spotter, lostPet, request);
    await owner.post(`/lostpets/${lostPet.id}/close`).expect(200);
    server.clock.advance(DAY_MS);
    await server.runPeriodicJobs();

    expect((await postSighting(spotter, lostPet, request)).status).toBe(410);
  });

  test("emits an event on the notice's stream", async () => {
    const stream = await openEventStream(server, owner, `/lostpets/${lostPet.id}/stream`);

    await createSighting(spotter, lostPet);

    expect((await stream.waitForEvents(1))[0].event).toBe('lost_pet_changed');
  });

  test("returns 403 to the notice's owner", async () => {
    expect((await postSighting(owner, lostPet)).status).toBe(403);
  });

  test('returns 409 to an earlier author when notice status is closed', async () => {
    await createSighting(spotter, lostPet);
    await owner.post(`/lostpets/${lostPet.id}/close`).expect(200);

    expect((await postSighting(spotter, lostPet)).status).toBe(409);
  });

  test('returns 404 to a user who cannot read the notice', async () => {
    await owner.post(`/lostpets/${lostPet.id}/close`).expect(200);

    expect((await postSighting(otherUser, lostPet)).status).toBe(404);
  });

  test('returns 429 past the hourly limit', async () => {
    for (let index = 0; index < RATE_LIMITS.sightings.maxCount; index++)
      await createSighting(spotter, lostPet);

    expect((await postSighting(spotter, lostPet)).status).toBe(429);
  });
});

describe('reading', () => {
  let sighting;

  beforeEach(async () => {
    sighting = await createSighting(spotter, lostPet);
  });

  test('gives the owner all sightings, by time of observation', async () => {
    const earlierSighting = await createSighting(otherUser, lostPet, {
      observed_at: '2027-03-10T08:00:00-03:00',
    });

    expect(await listItemIds(owner, getSightingsPath())).toEqual([sighting.id, earlierSighting.id]);
  });

  test('gives an author only their own sightings', async () => {
    await createSighting(otherUser, lostPet);

    expect(await listItemIds(spotter, getSightingsPath())).toEqual([sighting.id]);
  });

  test('gives a moderator all sightings', async () => {
    const moderator = await createTestUser(server, { role: 'moderator' });

    expect(await listItemIds(moderator, getSightingsPath())).toEqual([sighting.id]);
  });

  test('gives a third user neither the sightings nor their count', async () => {
    expect(await listItemIds(otherUser, getSightingsPath())).toEqual([]);
    expect((await otherUser.get(`/lostpets/${lostPet.id}`)).body.sighting_count).toBe(0);
  });

  test('omits a sighting by a user whom the owner has blocked', async () => {
    await blockUser(owner, spotter);

    expect(await listItemIds(owner, getSightingsPath())).toEqual([]);
  });

  test('omits a hidden sighting', async () => {
    await runInTransaction(server, hideSighting, sighting.id);

    expect(await listItemIds(owner, getSightingsPath())).toEqual([]);
  });

  test('includes a restored sighting', async () => {
    await runInTransaction(server, hideSighting, sighting.id);

    await runInTransaction(server, restoreSighting, sighting.id);

    expect(await listItemIds(owner, getSightingsPath())).toEqual([sighting.id]);
  });
});
