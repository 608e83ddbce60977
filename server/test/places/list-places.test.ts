import { beforeEach, expect, it } from 'vitest';
import { MAX_PLACES_PER_KIND } from '../../src/modules/places/places.service.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const CENTER = { lat: -34.906, lng: -56.176 };

const server = await startTestServer();
let user;

beforeEach(async () => {
  await server.database.deleteFrom('places').execute();
  user = await createTestUser(server);
});

function insertPlaces(...places) {
  const rows = places.map(({ meters = 0, ...values }) => ({
    name: 'Sur',
    kind: 'vet',
    lat: CENTER.lat + meters / METERS_PER_DEGREE,
    lng: CENTER.lng,
    ...values,
  }));
  return server.database.insertInto('places').values(rows).execute();
}

async function listPlaces(query = {}) {
  const response = await user
    .get('/places')
    .query({ ...CENTER, ...query })
    .expect(200);
  return response.body.items;
}

const listDistances = async (query) =>
  (await listPlaces(query)).map((place) => place.distance_meters);

it('returns the fields of a place', async () => {
  const details = { phone: '+59829026495', address: 'Colonia 12', opening_hours: '24/7' };
  await insertPlaces(details);

  expect(await listPlaces()).toEqual([
    { id: expect.any(String), kind: 'vet', name: 'Sur', ...CENTER, ...details, distance_meters: 0 },
  ]);
});

it('sorts vets and shelters together by distance', async () => {
  await insertPlaces({ meters: 900 }, { meters: 500, kind: 'shelter' }, { meters: -100 });

  expect(await listDistances()).toEqual([100, 500, 900]);
});

it('defaults to a radius of 20 km', async () => {
  await insertPlaces({ meters: 19_999 }, { meters: 20_001 });

  expect(await listDistances()).toEqual([19_999]);
});

it('applies the radius parameter', async () => {
  await insertPlaces({ meters: 999 }, { meters: 1001 });

  expect(await listDistances({ radius: 1000 })).toEqual([999]);
});

it('finds a place across the antimeridian', async () => {
  await insertPlaces({ lat: 0, lng: -179.99 });

  expect(await listDistances({ lat: 0, lng: 179.99 })).toEqual([2224]);
});

it('finds a place across the pole', async () => {
  await insertPlaces({ lat: 89.99, lng: 180 });

  expect(await listDistances({ lat: 89.99, lng: 0 })).toEqual([2224]);
});

it('lists a distant shelter when the vets exceed their limit', async () => {
  const vets = Array.from({ length: MAX_PLACES_PER_KIND + 1 }, (_, meters) => ({ meters }));
  await insertPlaces(...vets, { meters: 15_000, kind: 'shelter' });

  expect((await listDistances()).slice(-2)).toEqual([MAX_PLACES_PER_KIND - 1, 15_000]);
});

it.each(['lat=1', 'lat=91&lng=0', 'lat=&lng=0', 'lat=1&lng=2&radius=0', 'lat=1&lng=2&radius=1e9'])(
  'returns 400 for the query %s',
  async (query) => {
    await user.get(`/places?${query}`).expect(400);
  },
);
