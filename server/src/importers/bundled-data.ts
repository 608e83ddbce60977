import { createRequire } from 'node:module';
import type { Database } from '../db/database.js';
import { writeCities } from './cities/write-cities.js';
import { parseHotlines } from './hotlines/parse-hotlines.js';
import { writeHotlines } from './hotlines/write-hotlines.js';
import { parsePlaces } from './places/parse-places.js';
import { writePlaces } from './places/write-places.js';
import { readTextFile } from './read-text-file.js';

/** Loads the files of server/data. Idempotent; rows that an operator imported stay unchanged. */
export async function loadBundledData(database: Database): Promise<void> {
  const places = parsePlaces(await readDataFile('places.geojson'), { country: 'UY' });
  await writePlaces(database, places.items, { isBundled: true });

  const hotlines = parseHotlines(await readDataFile('hotlines.csv'));
  await writeHotlines(database, hotlines.items, { isBundled: true });

  await writeCities(database, await readDataFile('cities.csv'));
}

/** "#data" is a subpath import of package.json, so it resolves from src and from the build. */
function readDataFile(fileName: string): Promise<string> {
  return readTextFile(createRequire(import.meta.url).resolve(`#data/${fileName}`));
}
