import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createGeographyPoint, type Coordinate } from '../../db/geography.js';
import type { Place, PlaceKind } from './places.schemas.js';

interface PlaceFilter {
  center: Coordinate;
  radiusMeters: number;
  kind: PlaceKind;
  limit: number;
}

export function selectNearestPlaces(
  database: Database,
  { center, radiusMeters, kind, limit }: PlaceFilter,
): Promise<Place[]> {
  const point = createGeographyPoint(center);
  // The <-> operator and use_spheroid=false both measure the haversine distance.
  const distance = sql<number>`location <-> ${point}`;
  return database
    .selectFrom('places')
    .select(['id', 'kind', 'name', 'lat', 'lng', 'phone', 'address', 'opening_hours'])
    .select(sql<number>`round(${distance})`.as('distance_meters'))
    .where('kind', '=', kind)
    .where(sql<boolean>`ST_DWithin(location, ${point}, ${radiusMeters}, false)`)
    .orderBy(distance)
    .limit(limit)
    .$narrowType<{ kind: PlaceKind }>()
    .execute();
}
