import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createSearchWords } from '../../modules/cities/search-words.js';
import { createRecordSets } from '../record-sets.js';

/** Loads the bundled CSV, whose headers are the column names of the cities table. */
export async function writeCities(database: Database, csvText: string): Promise<void> {
  const rows = parse<{ name: string }>(csvText, { columns: true }).map((city) => ({
    ...city,
    search_words: createSearchWords(city.name).join(' '),
  }));

  await database.transaction().execute(async (transaction) => {
    for (const recordSet of createRecordSets('cities', rows)) {
      await sql`
        INSERT INTO cities (id, name, search_words, country_code, population, lat, lng)
        SELECT id, name, search_words, country_code, population, lat, lng FROM ${recordSet}
        EXCEPT
        SELECT id, name, search_words, country_code, population, lat, lng FROM cities
        ORDER BY id
        ON CONFLICT (id) DO UPDATE SET
          name = excluded.name, search_words = excluded.search_words,
          country_code = excluded.country_code, population = excluded.population,
          lat = excluded.lat, lng = excluded.lng
      `.execute(transaction);
    }
    await sql`ANALYZE cities (search_words, population)`.execute(transaction);
  });
}
