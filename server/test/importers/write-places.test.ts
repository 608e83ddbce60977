import { afterAll, beforeEach, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/database.js';
import { writePlaces } from '../../src/importers/places/write-places.js';
import { createTestDatabase } from '../support/test-database.js';

const database = createDatabase(await createTestDatabase());
afterAll(() => database.destroy());
beforeEach(() => database.deleteFrom('places').execute());

function importPlaces(...overrides) {
  const defaults = { name: 'Sur', kind: 'vet', lat: 1, lng: 2, phone: null, osm_id: null };
  const places = overrides.map((values) => ({ ...defaults, ...values }));
  return writePlaces(database, places, { isBundled: false });
}

const listPlaces = () => database.selectFrom('places').selectAll().orderBy('name').execute();

it('updates a renamed and moved place by its OSM id', async () => {
  await importPlaces({ osm_id: 'node/1' });
  const [{ id }] = await listPlaces();

  await importPlaces({ osm_id: 'node/1', name: 'Norte', lat: 1.5 });

  expect(await listPlaces()).toMatchObject([{ id, name: 'Norte', lat: 1.5 }]);
});

it('updates a place without an OSM id by name and coordinates', async () => {
  await importPlaces({});

  await importPlaces({ name: 'SUR', lat: 1.000001, phone: '+59829026495' });

  expect(await listPlaces()).toMatchObject([{ phone: '+59829026495' }]);
});

it.each([
  [null, 'way/1'],
  ['way/1', null],
  ['1', 'way/1'],
  ['way/1', '1'],
])('keeps one row and the typed id when id %s is followed by %s', async (firstId, secondId) => {
  await importPlaces({ osm_id: firstId });

  await importPlaces({ osm_id: secondId });

  expect(await listPlaces()).toMatchObject([{ osm_id: 'way/1' }]);
});

it('keeps a node and a way with the same number apart', async () => {
  await importPlaces({ osm_id: 'node/1' });

  await importPlaces({ osm_id: 'way/1' });

  expect(await listPlaces()).toHaveLength(2);
});

it('keeps two branches with the same name apart', async () => {
  await importPlaces({});

  await importPlaces({ lat: 1.01 });

  expect(await listPlaces()).toHaveLength(2);
});

it('gives a stored place to the row with its OSM id when two rows match it', async () => {
  await importPlaces({ osm_id: 'node/1' });

  await importPlaces({}, { osm_id: 'node/1', name: 'Norte' });

  expect(await listPlaces()).toMatchObject([
    { name: 'Norte', osm_id: 'node/1' },
    { name: 'Sur', osm_id: null },
  ]);
});

it('stores one row when two imports run concurrently', async () => {
  await Promise.all([importPlaces({}), importPlaces({})]);

  expect(await listPlaces()).toHaveLength(1);
});

const createOverrides = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Vet ${index}` }));

it('stores every row of an import that spans two batches', async () => {
  await importPlaces(...createOverrides(10_001));

  expect(await listPlaces()).toHaveLength(10_001);
});

it('rolls back the first batch when the second fails', async () => {
  await expect(importPlaces(...createOverrides(10_000), { name: '' })).rejects.toThrow(
    'places_name_check',
  );

  expect(await listPlaces()).toEqual([]);
});
