import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createGeographyPoint, type Coordinate } from '../../db/geography.js';
import type { City } from './cities.schemas.js';

const MAX_CITY_COUNT = 20;

function selectCities(database: Database) {
  return database
    .selectFrom('cities')
    .select(['id', 'name', 'country_code', 'lat', 'lng'])
    .limit(MAX_CITY_COUNT);
}

/** `prefixes` come from createSearchWords, so they contain no tsquery operator. */
export function selectCitiesByWordPrefixes(
  database: Database,
  prefixes: readonly string[],
): Promise<City[]> {
  const textQuery = prefixes.map((prefix) => `${prefix}:*`).join(' & ');
  return selectCities(database)
    .where(sql<boolean>`search_words @@ ${textQuery}::tsquery`)
    .orderBy('population', 'desc')
    .orderBy('id')
    .execute();
}

export function selectNearestCities(database: Database, position: Coordinate): Promise<City[]> {
  return selectCities(database)
    .orderBy(sql`location <-> ${createGeographyPoint(position)}`)
    .execute();
}
