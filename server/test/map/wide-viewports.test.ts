import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { bboxSchema, containsPosition } from '../../src/modules/map/bbox.js';
import { listStrips } from '../../src/modules/map/strips.js';
import { insertLostPets, insertReports } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const WORLD_BBOX = '-180,-90,180,90';
/** A city, and towns at a high latitude, at a pole and on both sides of the antimeridian. */
const SITES = [
  { lat: 41, lng: 29, spread: 0.05 },
  { lat: 70, lng: 25, spread: 3 },
  { lat: 89, lng: 0, spread: 1 },
  { lat: -17, lng: 179.5, spread: 0.5 },
  { lat: -17, lng: -179.5, spread: 0.5 },
];
const ITEMS_PER_SITE = 60;

const server = await startTestServer();
let viewer, items;

const offsetArbitrary = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1e6);
const createPositionArbitrary = ({ lat, lng, spread }) =>
  fc.record({
    lat: offsetArbitrary.map((offset) => lat + offset * spread),
    lng: offsetArbitrary.map((offset) => lng + offset * spread),
  });

beforeEach(async () => {
  viewer = await createTestUser(server);
  const positions = SITES.flatMap((site, seed) =>
    fc.sample(createPositionArbitrary(site), { seed, numRuns: ITEMS_PER_SITE, unbiased: true }),
  );
  const ids = await insertReports(server, viewer, positions);
  items = positions.map((position, index) => ({ id: ids[index], ...position }));
  await sql`ANALYZE reports`.execute(server.database);
});

/** Grows with the distance on a sphere. */
function calculateChordLength(from, to) {
  const [a, b] = [from, to].map((position) => {
    const [lat, lng] = [(position.lat * Math.PI) / 180, (position.lng * Math.PI) / 180];
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  });
  return Math.hypot(...a.map((value, index) => value - b[index]));
}

const getItemPage = async (query) => (await viewer.get('/map/items').query(query).expect(200)).body;

it('divides the reports into three strips of about equal size', async () => {
  const strips = await listStrips(server.database, bboxSchema.parse(WORLD_BBOX));

  const shares = strips.map(
    ({ startLng, endLng }) =>
      items.filter(({ lng }) => lng >= startLng && lng < endLng).length / items.length,
  );
  expect(shares).toEqual(Array(3).fill(expect.closeTo(1 / 3, 1)));
});

it('counts each report once in the pins and clusters', async () => {
  const { pins, clusters } = (await viewer.get(`/reports?bbox=${WORLD_BBOX}`).expect(200)).body;

  expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(items.length);
});

it('counts each item once in the totals', async () => {
  await insertReports(server, viewer, [{ is_emergency: true }]);
  await insertLostPets(server, viewer, [{ lng: -100 }, { lng: 100 }]);

  expect((await getItemPage({ bbox: WORLD_BBOX, lat: 0, lng: 0 })).totals).toEqual({
    open_count: items.length + 1,
    emergency_count: 1,
    helped_count: 0,
    lost_pet_count: 2,
  });
});

it('lists the same two pages as sorting all matches by distance', async () => {
  const originArbitrary = fc.oneof(
    ...[...SITES, { lat: 0, lng: 0, spread: 90 }].map(createPositionArbitrary),
  );
  const bboxArbitrary = fc.constantFrom(WORLD_BBOX, '20,40,30,75', '-170,-20,180,89');

  const property = fc.asyncProperty(originArbitrary, bboxArbitrary, async (origin, bbox) => {
    const first = await getItemPage({ bbox, ...origin });
    const second = await getItemPage({ bbox, ...origin, cursor: first.next_cursor });

    const expectedItems = items
      .filter((item) => containsPosition(bboxSchema.parse(bbox), item))
      .sort((a, b) => calculateChordLength(origin, a) - calculateChordLength(origin, b))
      .slice(0, 40);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
      expectedItems.map(({ id }) => id),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 80, unbiased: true });
});
