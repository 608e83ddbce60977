import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { registerDevice } from '../support/devices.js';
import { uploadPhoto } from '../support/photos.js';
import { postReport } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, report, path;

beforeEach(async () => {
  owner = await createTestUser(server);
  report = await postReport(owner);
  path = `/reports/${report.id}`;
  await server.runQueuedJobs();
});

describe('PATCH /reports/{id}', () => {
  it('changes the given fields and sets edited_at', async () => {
    const changes = { need: 'food_water', description: 'It only needs water', lat: -34.91 };

    const { body } = await owner.patch(path).send(changes).expect(200);

    expect(body).toEqual({ ...report, ...changes, edited_at: TEST_START_TIME.toISOString() });
  });

  it('leaves the report unedited for an empty body', async () => {
    expect((await owner.patch(path).send({}).expect(200)).body).toEqual(report);
  });

  it('keeps, adds and reorders photos', async () => {
    const storageKeys = [await uploadPhoto(owner), report.photos[0].storage_key];

    const { body } = await owner.patch(path).send({ storage_keys: storageKeys }).expect(200);

    expect(body.photos.map((photo) => photo.storage_key)).toEqual(storageKeys);
  });

  it('changes nothing when a storage key is unknown', async () => {
    await owner
      .patch(path)
      .send({ need: 'adoption', storage_keys: ['unknown'] })
      .expect(400);

    expect((await owner.get(path)).body).toEqual(report);
  });

  it('counts as activity for the 14-day rule', async () => {
    server.clock.advance(13 * DAY_MS);
    await owner.patch(path).send({ need: 'adoption' }).expect(200);
    server.clock.advance(13 * DAY_MS);

    expect((await owner.get(path)).body.status).toBe('open');
  });

  it('alerts volunteers on the first change to emergency only', async () => {
    await registerDevice(await createTestUser(server));

    for (const isEmergency of [true, false, true]) {
      await owner.patch(path).send({ is_emergency: isEmergency }).expect(200);
      await server.runQueuedJobs();
    }

    expect(server.pushGateway.sends.map((send) => send.data.type)).toEqual(['emergency_nearby']);
  });

  it.each(['user', 'moderator'])('returns 403 for another %s', async (role) => {
    const other = await createTestUser(server, { role });

    await other.patch(path).send({ need: 'adoption' }).expect(403);
  });

  it('returns 409 when report status is withdrawn', async () => {
    await owner.post(`${path}/withdraw`).expect(200);

    await owner.patch(path).send({ need: 'adoption' }).expect(409);
  });

  it('returns 409 after 14 idle days, before any job has closed the report', async () => {
    server.clock.advance(14 * DAY_MS);

    await owner.patch(path).send({ need: 'adoption' }).expect(409);
  });
});
