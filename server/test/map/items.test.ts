import { beforeEach, describe, expect, it } from 'vitest';
import { listMapItemsOperation } from '../../src/modules/map/map.schemas.js';
import { blockUser } from '../support/blocks.js';
import {
  CENTER,
  CITY_BBOX,
  insertLostPets,
  insertReports,
  offsetNorth,
  postReport,
} from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, viewer;

beforeEach(async () => {
  owner = await createTestUser(server);
  viewer = await createTestUser(server);
});

async function listItems(query = {}) {
  const response = await viewer
    .get('/map/items')
    .query({ bbox: CITY_BBOX, ...CENTER, ...query })
    .expect(200);
  return { ...response.body, ids: response.body.items.map((item) => item.id) };
}

describe('GET /map/items', () => {
  it('lists the cards of reports and notices by distance', async () => {
    const far = await postReport(owner, offsetNorth(CENTER, 900));
    const near = await postReport(owner, offsetNorth(CENTER, -100));
    const [noticeId] = await insertLostPets(server, owner, [offsetNorth(CENTER, 500)]);

    const list = await listItems();

    expect(list.ids).toEqual([near.id, noticeId, far.id]);
    expect(listMapItemsOperation.responses[200].parse(list).items[0].photos).toEqual(near.photos);
  });

  it('measures distance in metres rather than degrees', async () => {
    const ids = await insertReports(server, owner, [
      { lat: 60, lng: 10.15 },
      { lat: 60.1, lng: 10 },
    ]);

    expect((await listItems({ bbox: '9,59,11,61', lat: 60, lng: 10 })).ids).toEqual(ids);
  });

  it('measures distance across the antimeridian', async () => {
    const ids = await insertReports(server, owner, [
      { lat: 0, lng: -179.9 },
      { lat: 0, lng: 179 },
    ]);

    expect((await listItems({ bbox: '178,-1,-178,1', lat: 0, lng: 179.9 })).ids).toEqual(ids);
  });

  it('accepts subnormal coordinates', async () => {
    const ids = await insertReports(server, owner, [{ lat: 5e-324, lng: 1e-200 }]);

    expect((await listItems({ bbox: '-1,-1,1,1', lat: 1e-300, lng: 0 })).ids).toEqual(ids);
  });

  it('counts all matches in totals, beyond the first page', async () => {
    await insertReports(server, owner, [
      ...Array(160).fill({}),
      { is_emergency: true },
      { is_emergency: true, status: 'helped', helped_at: TEST_START_TIME },
    ]);
    await insertLostPets(server, owner, [{}, {}]);

    expect((await listItems()).totals).toEqual({
      open_count: 161,
      emergency_count: 1,
      helped_count: 1,
      lost_pet_count: 2,
    });
  });

  it('pages through items at equal distances without a gap or a repeat', async () => {
    const ids = await insertReports(server, owner, Array(30).fill(offsetNorth(CENTER, 100)));

    const first = await listItems();
    const second = await listItems({ cursor: first.next_cursor });

    expect([...first.ids, ...second.ids]).toEqual(ids.sort());
    expect(second.next_cursor).toBeNull();
  });

  it('selects only reports of the given need', async () => {
    const [id] = await insertReports(server, owner, [{ need: 'adoption' }, { need: 'health' }]);
    await insertLostPets(server, owner, [{}]);

    expect((await listItems({ need: 'adoption' })).ids).toEqual([id]);
  });

  it('selects only items of the given kind', async () => {
    await insertReports(server, owner, [{}]);
    const ids = await insertLostPets(server, owner, [{}]);

    expect((await listItems({ kind: 'lost_pet' })).ids).toEqual(ids);
  });

  it("leaves a blocked user's items out of the list and the totals", async () => {
    await insertReports(server, owner, [{}]);
    await insertLostPets(server, owner, [{}]);
    await blockUser(viewer, owner);

    expect(await listItems()).toMatchObject({
      ids: [],
      totals: { open_count: 0, lost_pet_count: 0 },
    });
  });

  it('returns 400 for a malformed cursor', async () => {
    await viewer
      .get('/map/items')
      .query({ bbox: CITY_BBOX, ...CENTER, cursor: 'x' })
      .expect(400);
  });
});
