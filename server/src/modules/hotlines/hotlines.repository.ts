import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createGeographyPoint, type Coordinate } from '../../db/geography.js';
import type { Hotline } from './hotlines.schemas.js';

/** Among circles of equal radius, an imported one wins, then the one with the nearest centre. */
export function selectSmallestContainingHotline(
  database: Database,
  position: Coordinate,
): Promise<Hotline | undefined> {
  const distance = sql<number>`ST_MakePoint(lng, lat)::geography <-> ${createGeographyPoint(position)}`;
  return database
    .selectFrom('hotlines')
    .select(['name', 'phone'])
    .where(sql<boolean>`lat_range @> ${position.lat}::numeric`)
    .where(sql<boolean>`(${distance}) <= radius_meters`)
    .orderBy('radius_meters')
    .orderBy('is_bundled')
    .orderBy(distance)
    .orderBy('name')
    .limit(1)
    .executeTakeFirst();
}
