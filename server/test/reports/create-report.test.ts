import { describe, expect, it } from 'vitest';
import { reportSchema } from '../../src/modules/reports/reports.schemas.js';
import { registerDevice } from '../support/devices.js';
import { uploadPhoto } from '../support/photos.js';
import { CENTER, createReportRequest, postReport } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

function listReportRows() {
  return server.database.selectFrom('reports').select('id').execute();
}

describe('POST /reports', () => {
  it('returns the open report with its owner and photos in order', async () => {
    const owner = await createTestUser(server);
    const storageKeys = [await uploadPhoto(owner), await uploadPhoto(owner)].reverse();

    const report = await postReport(owner, { need: 'adoption', storage_keys: storageKeys });

    expect(reportSchema.strict().parse(report)).toMatchObject({
      status: 'open',
      need: 'adoption',
      ...CENTER,
    });
    expect(report.owner).toEqual({ id: owner.id, first_name: owner.first_name });
    expect(report.photos.map((photo) => photo.storage_key)).toEqual(storageKeys);
  });

  it('awards 5 points', async () => {
    const owner = await createTestUser(server);
    await postReport(owner);

    expect((await owner.get('/me')).body.points).toBe(5);
  });

  it('stores a description in any script unchanged', async () => {
    const description = `Yaralı kedi 🐈‍⬛ 猫 "); DROP TABLE reports; <b>\\`;

    const report = await postReport(await createTestUser(server), { description });

    expect(report.description).toBe(description);
  });

  it.each([
    ['a past time', '2027-03-10T09:00:00-02:00', '2027-03-10T11:00:00.000Z'],
    ['a future time', '2027-03-11T12:00:00Z', TEST_START_TIME.toISOString()],
    ['a time before the epoch', '0000-01-01T00:00:00+05:00', '1970-01-01T00:00:00.000Z'],
    ['no time', undefined, TEST_START_TIME.toISOString()],
  ])('clamps observed_at for %s', async (_title, observedAt, expected) => {
    const report = await postReport(await createTestUser(server), { observed_at: observedAt });

    expect(report.observed_at).toBe(expected);
  });

  it.each([
    ['description', 'x'.repeat(9)],
    ['description', 'x'.repeat(501)],
    ['need', 'grooming'],
    ['lat', 90.1],
    ['lng', -186],
    ['storage_keys', []],
    ['storage_keys', ['a', 'b', 'c', 'd']],
    ['client_uuid', 'not-a-uuid'],
  ])('returns 400 for an invalid %s (case %#)', async (field, value) => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner, { [field]: value });

    const response = await owner.post('/reports').send(request).expect(400);

    expect(Object.keys(response.body.errors)).toEqual([field]);
  });

  it("refuses another user's upload and creates nothing", async () => {
    const [owner, other] = [await createTestUser(server), await createTestUser(server)];
    const request = await createReportRequest(owner, { storage_keys: [await uploadPhoto(other)] });

    const response = await owner.post('/reports').send(request).expect(400);

    expect(response.body.code).toBe('media_not_found');
    expect(await listReportRows()).toEqual([]);
  });

  it('returns 403 for a suspended user', async () => {
    const request = await createReportRequest(await createTestUser(server));
    const suspended = await createTestUser(server, { suspended: true });

    await suspended.post('/reports').send(request).expect(403);
  });

  it('returns 429 for the 31st report in an hour', async () => {
    const owner = await createTestUser(server);
    for (let count = 0; count < 30; count++) await postReport(owner);

    await owner
      .post('/reports')
      .send(await createReportRequest(owner))
      .expect(429);
  });
});

describe('POST /reports with a repeated client_uuid', () => {
  it('returns 200 with the same report', async () => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner);
    const first = await owner.post('/reports').send(request).expect(201);

    const replay = await owner.post('/reports').send(request).expect(200);

    expect(replay.body).toEqual(first.body);
  });

  it('creates one row, one award and one alert for 20 concurrent requests', async () => {
    const owner = await createTestUser(server);
    await registerDevice(await createTestUser(server));
    const request = await createReportRequest(owner);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => owner.post('/reports').send(request)),
    );
    await server.runQueuedJobs();

    expect(responses.map((response) => response.status).sort()).toEqual([
      ...Array(19).fill(200),
      201,
    ]);
    expect(await listReportRows()).toHaveLength(1);
    expect((await owner.get('/me')).body.points).toBe(5);
    expect(server.pushGateway.sends).toHaveLength(1);
  });

  it('replays before checking storage_keys', async () => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner);
    await owner.post('/reports').send(request).expect(201);

    await owner
      .post('/reports')
      .send({ ...request, storage_keys: ['unknown'] })
      .expect(200);
  });

  it('replays before checking the rate limit', async () => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner);
    await owner.post('/reports').send(request).expect(201);
    await server.database.updateTable('rate_limits').set({ count: 30 }).execute();

    await owner.post('/reports').send(request).expect(200);
  });

  it('returns 410 once the report is deleted', async () => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner);
    await owner.post('/reports').send(request).expect(201);
    await server.database.deleteFrom('reports').execute();

    const response = await owner.post('/reports').send(request).expect(410);

    expect(response.body.code).toBe('already_processed');
    expect(await listReportRows()).toEqual([]);
  });

  it('creates the report when the first request was refused', async () => {
    const owner = await createTestUser(server);
    const request = await createReportRequest(owner);
    await owner
      .post('/reports')
      .send({ ...request, storage_keys: ['unknown'] })
      .expect(400);

    await owner.post('/reports').send(request).expect(201);
  });

  it('creates a separate report for another user', async () => {
    const clientUuid = crypto.randomUUID();
    const first = await postReport(await createTestUser(server), { client_uuid: clientUuid });

    const second = await postReport(await createTestUser(server), { client_uuid: clientUuid });

    expect(second.id).not.toBe(first.id);
  });
});
