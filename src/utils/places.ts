import type { Place } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';

import { calculateDistanceMeters } from './geo';

export const PLACE_RADIUS_METERS = 20_000;
export const PLACE_KINDS = ['vet', 'shelter'] as const satisfies Place['kind'][];

export type PlaceFilter = Place['kind'] | 'all';

/** Returns `places` nearest first, with `distance_meters` measured from `origin`. */
export function sortPlacesFrom(origin: Coordinate, places: Place[]): Place[] {
  return places
    .map((place) => ({ ...place, distance_meters: calculateDistanceMeters(origin, place) }))
    .sort((first, second) => first.distance_meters - second.distance_meters);
}

/** Keeps the `countPerKind` nearest of each kind. `places` must be sorted by distance. */
export function limitPlacesPerKind(places: Place[], countPerKind: number): Place[] {
  return PLACE_KINDS.flatMap((kind) =>
    places.filter((place) => place.kind === kind).slice(0, countPerKind),
  ).sort((first, second) => first.distance_meters - second.distance_meters);
}
