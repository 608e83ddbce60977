import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const DEFAULT_HOTLINE = { name: null, phone: '+15555550100' };

const server = await startTestServer({
  environment: { DEFAULT_HOTLINE_PHONE: DEFAULT_HOTLINE.phone },
});
let user;

beforeEach(async () => {
  await server.database.deleteFrom('hotlines').execute();
  user = await createTestUser(server);
});

function insertHotlines(...overrides) {
  const defaults = { name: 'City', phone: '311', lat: 0, lng: 0, radius_meters: 10_000 };
  const rows = overrides.map((values) => ({ ...defaults, ...values }));
  return server.database.insertInto('hotlines').values(rows).execute();
}

async function getHotline(position = {}) {
  const response = await user
    .get('/hotlines')
    .query({ lat: 0, lng: 0, ...position })
    .expect(200);
  return response.body;
}

it.each(['lat', 'lng'])('returns the hotline 1 m inside its circle along %s', async (axis) => {
  await insertHotlines({});

  expect(await getHotline({ [axis]: 9999 / METERS_PER_DEGREE })).toEqual({
    name: 'City',
    phone: '311',
  });
});

it.each(['lat', 'lng'])('returns the default 1 m outside the circle along %s', async (axis) => {
  await insertHotlines({});

  expect(await getHotline({ [axis]: 10_001 / METERS_PER_DEGREE })).toEqual(DEFAULT_HOTLINE);
});

it('prefers the smallest circle to the nearest centre', async () => {
  await insertHotlines({}, { name: 'District', lat: 0.01, radius_meters: 2000 });

  expect((await getHotline()).name).toBe('District');
});

it('prefers an imported circle to a bundled one of equal radius', async () => {
  await insertHotlines({ is_bundled: true }, { name: 'Imported', lat: 0.01, is_bundled: false });

  expect((await getHotline()).name).toBe('Imported');
});

it('finds a circle across the antimeridian', async () => {
  await insertHotlines({ lng: 179.99 });

  expect((await getHotline({ lng: -179.99 })).name).toBe('City');
});

it('returns 400 without lng', async () => {
  await user.get('/hotlines?lat=1').expect(400);
});
