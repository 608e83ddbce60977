import type { Database } from '../../db/database.js';
import type { Coordinate } from '../../db/geography.js';
import { PAGE_SIZE } from '../../db/pagination.js';
import type { Bbox } from './bbox.js';
import type { MapLayer } from './map-layers.js';
import {
  countMatches,
  listNearestItems,
  type MapFilter,
  type NearestItem,
  type PagePosition,
} from './map.repository.js';
import type { MapItemList } from './map.schemas.js';
import { isWideBbox, listStrips } from './strips.js';

/** About 1 km to 1,100 km. */
const SEARCH_RADII_DEGREES = [0.01, 0.04, 0.16, 0.64, 2.5, 10];
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The part of `bbox` that can lie within `radiusDegrees` of `center`. `west` must not exceed `east`. */
function cropToRadius(bbox: Bbox, center: Coordinate, radiusDegrees: number): Bbox | null {
  // NaN when the circle contains a pole.
  const halfWidth =
    Math.asin(
      Math.sin(radiusDegrees * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  const hasLongitudeLimit = Math.abs(center.lng) + halfWidth < 180;
  const west = hasLongitudeLimit ? Math.max(bbox.west, center.lng - halfWidth) : bbox.west;
  const east = hasLongitudeLimit ? Math.min(bbox.east, center.lng + halfWidth) : bbox.east;
  const south = Math.max(bbox.south, center.lat - radiusDegrees);
  const north = Math.min(bbox.north, center.lat + radiusDegrees);
  return west <= east && south <= north ? { west, south, east, north } : null;
}

/** Widens a circle around the origin until it holds a page, so that distant items are not read. */
async function searchOutwards(
  database: Database,
  layers: MapLayer[],
  filter: MapFilter,
  position: PagePosition,
): Promise<NearestItem[]> {
  for (const radiusDegrees of SEARCH_RADII_DEGREES) {
    const bbox = cropToRadius(filter.bbox, position.origin, radiusDegrees);
    if (!bbox) continue;
    const { items } = await listNearestItems(database, layers, { ...filter, bbox }, position);
    // An item in a corner of the box can be farther away than one outside the box.
    const maxHaversine = Math.sin((radiusDegrees * RADIANS_PER_DEGREE) / 2) ** 2;
    if ((items[PAGE_SIZE]?.haversine ?? Infinity) < maxHaversine) return items;
  }
  return (await listNearestItems(database, layers, filter, position)).items;
}

async function countInStrips(
  database: Database,
  layers: MapLayer[],
  filter: MapFilter,
): Promise<MapItemList['totals']> {
  const strips = await listStrips(database, filter.bbox);
  const stripTotals = await Promise.all(
    strips.map((strip) => countMatches(database, layers, filter, strip)),
  );
  return stripTotals.reduce((sum, totals) => ({
    open_count: sum.open_count + totals.open_count,
    emergency_count: sum.emergency_count + totals.emergency_count,
    helped_count: sum.helped_count + totals.helped_count,
    lost_pet_count: sum.lost_pet_count + totals.lost_pet_count,
  }));
}

/** One page of matches by distance, and the next match if any, with the totals of all matches. */
export async function findNearestItems(
  database: Database,
  layers: MapLayer[],
  filter: MapFilter,
  position: PagePosition,
) {
  if (!isWideBbox(filter.bbox)) return listNearestItems(database, layers, filter, position);
  const [items, totals] = await Promise.all([
    searchOutwards(database, layers, filter, position),
    countInStrips(database, layers, filter),
  ]);
  return { items, totals };
}
