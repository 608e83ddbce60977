import { expect, it } from 'vitest';
import { loadBundledData } from '../../src/importers/bundled-data.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer({ resetBeforeEach: false });
await loadBundledData(server.database);
const user = await createTestUser(server);

async function listCities(query) {
  const response = await user.get('/cities').query(query).expect(200);
  return response.body.items;
}

it('returns the fields of a city', async () => {
  expect(await listCities({ q: 'Montevideo' })).toEqual([
    { id: 3441575, name: 'Montevideo', country_code: 'UY', lat: -34.90328, lng: -56.18816 },
  ]);
});

it.each([
  ['SAO PAULO', 'São Paulo'],
  ['İSTANBUL', 'Istanbul'],
  ['diyarbakir', 'Diyarbakır'],
  ['lodz', 'Łódź'],
  ["xi'an", 'Xi’an'],
  ['buenos ai', 'Buenos Aires'],
  ['york', 'New York City'],
])('finds %s as %s', async (q, expectedName) => {
  expect((await listCities({ q }))[0].name).toBe(expectedName);
});

it('sorts cities of the same name by population', async () => {
  const cities = await listCities({ q: 'london' });

  const namesakes = cities.filter(({ name }) => name === 'London');
  expect(namesakes.map((city) => city.country_code)).toEqual(['GB', 'CA']);
});

it('returns at most 20 cities', async () => {
  expect(await listCities({ q: 's' })).toHaveLength(20);
});

it.each(['%', "':* | !", 'zzzz', '\uFDFA'.repeat(100)])('returns no city for %s', async (q) => {
  expect(await listCities({ q })).toEqual([]);
});

it('lists the nearest city first for a position', async () => {
  expect((await listCities({ lat: -34.906, lng: -56.176 }))[0].name).toBe('Montevideo');
});

it.each(['', 'lat=1', 'q=', 'q=a&q=b', 'q=%00'])(
  'returns 400 for the query "%s"',
  async (query) => {
    await user.get(`/cities?${query}`).expect(400);
  },
);
