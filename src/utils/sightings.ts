import type { Sighting } from '@/types/api.types';

export interface NumberedSighting extends Sighting {
  /** 1 for the oldest sighting of the notice. */
  number: number;
}

/** `sightings` is newest first, and can be the first pages of `totalCount` sightings. */
export function numberSightings(sightings: Sighting[], totalCount: number): NumberedSighting[] {
  const newestNumber = Math.max(totalCount, sightings.length);
  return sightings.map((sighting, index) => ({ ...sighting, number: newestNumber - index }));
}
