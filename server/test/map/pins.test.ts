import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { blockUser } from '../support/blocks.js';
import { CENTER, CITY_BBOX, insertLostPets, insertReports } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, viewer;

beforeEach(async () => {
  owner = await createTestUser(server);
  viewer = await createTestUser(server);
});

async function listPins(query = {}, path = '/reports') {
  return (
    await viewer
      .get(path)
      .query({ bbox: CITY_BBOX, ...query })
      .expect(200)
  ).body.pins;
}

async function listPinIds(query = {}, path = '/reports') {
  return (await listPins(query, path)).map((pin) => pin.id).sort();
}

describe('GET /reports', () => {
  it('returns empty lists for an empty bbox', async () => {
    await viewer.get(`/reports?bbox=${CITY_BBOX}`).expect(200, { pins: [], clusters: [] });
  });

  it('returns the pins inside the bbox', async () => {
    const [id] = await insertReports(server, owner, [{ is_emergency: true }, { lat: -34.7 }]);

    expect(await listPins()).toEqual([
      {
        id,
        kind: 'report',
        ...CENTER,
        need: 'health',
        is_emergency: true,
        status: 'open',
        expires_at: null,
      },
    ]);
  });

  it('includes the edges of the bbox and nothing beyond them', async () => {
    const ids = await insertReports(server, owner, [
      { lat: -35, lng: -56.3 },
      { lat: -34.8, lng: -56 },
    ]);
    await insertReports(server, owner, [{ lat: -34.79999999 }, { lng: -56.30000001 }]);

    expect(await listPinIds()).toEqual(ids.sort());
  });

  it('returns both sides of a bbox across the antimeridian', async () => {
    const ids = await insertReports(server, owner, [
      { lat: -17, lng: 179.5 },
      { lat: -17, lng: -179.5 },
    ]);
    await insertReports(server, owner, [{ lat: -17, lng: 0 }]);

    expect(await listPinIds({ bbox: '179,-18,-179,-16' })).toEqual(ids.sort());
  });

  it('returns five reports on one coordinate as five pins', async () => {
    const ids = await insertReports(server, owner, Array(5).fill({}));

    expect(await listPinIds()).toEqual(ids.sort());
  });

  it('filters by need', async () => {
    const [id] = await insertReports(server, owner, [{ need: 'adoption' }, { need: 'health' }]);

    expect(await listPinIds({ need: 'adoption' })).toEqual([id]);
  });

  it('shows a helped pin for exactly 15 minutes without any job', async () => {
    await insertReports(server, owner, [{ status: 'helped', helped_at: TEST_START_TIME }]);

    server.clock.advance(15 * MINUTE_MS - 1);
    expect(await listPins()).toMatchObject([
      { status: 'helped', expires_at: '2027-03-10T12:15:00.000Z' },
    ]);
    server.clock.advance(1);
    expect(await listPins()).toEqual([]);
  });

  it('keeps only emergencies after 14 idle days', async () => {
    const [emergencyId] = await insertReports(server, owner, [{ is_emergency: true }, {}]);

    server.clock.advance(14 * DAY_MS - 1);
    expect(await listPins()).toHaveLength(2);
    server.clock.advance(1);
    expect(await listPinIds()).toEqual([emergencyId]);
  });

  it('leaves out closed, withdrawn and hidden reports, also for their owner', async () => {
    await insertReports(server, viewer, [
      { status: 'closed', closed_at: TEST_START_TIME },
      { status: 'withdrawn', closed_at: TEST_START_TIME },
      { status: 'hidden', status_before_hidden: 'open', hidden_at: TEST_START_TIME },
    ]);

    expect(await listPins()).toEqual([]);
  });

  it("leaves out a blocked user's reports", async () => {
    await insertReports(server, owner, [{}]);
    await blockUser(viewer, owner);

    expect(await listPins()).toEqual([]);
  });

  it('keeps the reports of a user who blocked the viewer', async () => {
    await insertReports(server, owner, [{}]);
    await blockUser(owner, viewer);

    expect(await listPins()).toHaveLength(1);
  });

  it.each([
    '',
    '1,2,3',
    '1,2,3,4,5',
    '1,,3,4',
    'a,b,c,d',
    '-186,0,10,10',
    '0,-91,1,1',
    '0,12.5,1,10',
    'NaN,0,1,1',
  ])('returns 400 for bbox "%s"', async (bbox) => {
    const response = await viewer.get('/reports').query({ bbox }).expect(400);

    expect(response.body.errors).toHaveProperty('bbox');
  });

  it('returns 401 without a token', async () => {
    await server.anonymous.get(`/reports?bbox=${CITY_BBOX}`).expect(401);
  });
});

describe('GET /lostpets', () => {
  it('returns active notices only', async () => {
    const [id] = await insertLostPets(server, owner, [
      {},
      { status: 'closed', closed_at: TEST_START_TIME },
    ]);

    expect(await listPins({}, '/lostpets')).toEqual([
      {
        id,
        kind: 'lost_pet',
        ...CENTER,
        need: null,
        is_emergency: false,
        status: 'active',
        expires_at: null,
      },
    ]);
  });

  it("leaves out a blocked user's notices", async () => {
    await insertLostPets(server, owner, [{}]);
    await blockUser(viewer, owner);

    expect(await listPins({}, '/lostpets')).toEqual([]);
  });
});
