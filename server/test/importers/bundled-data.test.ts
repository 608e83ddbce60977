import { afterAll, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/database.js';
import { loadBundledData } from '../../src/importers/bundled-data.js';
import { writeHotlines } from '../../src/importers/hotlines/write-hotlines.js';
import { writePlaces } from '../../src/importers/places/write-places.js';
import { createTestDatabase } from '../support/test-database.js';

const database = createDatabase(await createTestDatabase());
afterAll(() => database.destroy());
await loadBundledData(database);

const selectRows = (table) => database.selectFrom(table).selectAll();
const listIds = (table) => database.selectFrom(table).select('id').orderBy('id').execute();

it.each([
  ['places', 78],
  ['hotlines', 6],
  ['cities', 24_323],
])('loads the bundled %s', async (table, expectedCount) => {
  expect(await listIds(table)).toHaveLength(expectedCount);
});

it('normalizes local phone numbers as Uruguayan', async () => {
  expect(await selectRows('places').where('phone', 'like', '+598%').execute()).toHaveLength(10);
});

it('keeps the same rows when it runs again', async () => {
  const listAllIds = () => Promise.all(['places', 'hotlines', 'cities'].map(listIds));
  const expectedIds = await listAllIds();

  await loadBundledData(database);

  expect(await listAllIds()).toEqual(expectedIds);
});

it('does not overwrite an imported place', async () => {
  const query = selectRows('places').where('osm_id', '=', 'way/456852827');
  const place = await query.executeTakeFirstOrThrow();
  await writePlaces(database, [{ ...place, name: 'Renamed' }], { isBundled: false });

  await loadBundledData(database);

  expect(await query.execute()).toMatchObject([{ name: 'Renamed' }]);
});

it('does not overwrite an imported hotline', async () => {
  const query = selectRows('hotlines').where('name', '=', 'Chicago');
  const hotline = await query.executeTakeFirstOrThrow();
  await writeHotlines(database, [{ ...hotline, phone: '555' }], { isBundled: false });

  await loadBundledData(database);

  expect(await query.execute()).toMatchObject([{ phone: '555' }]);
});

it('updates a bundled hotline of an earlier release', async () => {
  await database.updateTable('hotlines').set({ phone: '0' }).where('name', '=', 'Taipei').execute();

  await loadBundledData(database);

  const hotlines = await selectRows('hotlines').where('name', '=', 'Taipei').execute();
  expect(hotlines).toMatchObject([{ phone: '1959' }]);
});
