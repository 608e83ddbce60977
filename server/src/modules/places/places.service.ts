import type { AppContext } from '../../context.js';
import type { Coordinate } from '../../db/geography.js';
import { selectNearestPlaces } from './places.repository.js';
import { PLACE_KINDS, type Place } from './places.schemas.js';

const DEFAULT_RADIUS_METERS = 20_000;

/** The limit is per kind, so that a city's many vets never displace its few shelters. */
export const MAX_PLACES_PER_KIND = 500;

export async function listPlaces(
  { database }: AppContext,
  center: Coordinate,
  radiusMeters = DEFAULT_RADIUS_METERS,
): Promise<Place[]> {
  const placesByKind = await Promise.all(
    PLACE_KINDS.map((kind) =>
      selectNearestPlaces(database, { center, radiusMeters, kind, limit: MAX_PLACES_PER_KIND }),
    ),
  );
  return placesByKind
    .flat()
    .sort((first, second) => first.distance_meters - second.distance_meters);
}
