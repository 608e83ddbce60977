import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createGeographyPoint, type Coordinate } from '../../db/geography.js';
import type { Place, PlaceKind } from './places.schemas.js';

/** ST_Buffer returns a polygon inscribed in the circle, so it needs a margin to contain it. */
const BOUNDS_MARGIN_FACTOR = 1.1;

interface PlaceFilter {
  center: Coordinate;
  radiusMeters: number;
  kind: PlaceKind;
  limit: number;
}

/** Distances are haversine distances, rounded to metres. */
export function selectNearestPlaces(
  database: Database,
  { center, radiusMeters, kind, limit }: PlaceFilter,
): Promise<Place[]> {
  const point = createGeographyPoint(center);
  // With ST_DWithin the planner underestimates the matches and sorts all of them. A bounding box
  // lets it read the index in distance order and stop at the limit; the radius is applied after.
  const nearestPlaces = database
    .selectFrom('places')
    .select(['id', 'kind', 'name', 'lat', 'lng', 'phone', 'address', 'opening_hours'])
    .select(sql<number>`round(location <-> ${point})`.as('distance_meters'))
    .where('kind', '=', sql.lit(kind))
    .where(sql<boolean>`location && ST_Buffer(${point}, ${radiusMeters * BOUNDS_MARGIN_FACTOR})`)
    .orderBy(sql`location <-> ${point}`)
    .limit(sql.lit(limit));

  return database
    .selectFrom(nearestPlaces.as('nearest_places'))
    .selectAll()
    .where('distance_meters', '<=', radiusMeters)
    .$narrowType<{ kind: PlaceKind }>()
    .execute();
}
