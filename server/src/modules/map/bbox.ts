import { z } from 'zod';
import type { Coordinate } from '../../db/geography.js';
import { createQueryNumberSchema } from '../../http/common.schemas.js';

/** Edges are inclusive. `west > east` crosses the antimeridian. */
export interface Bbox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const longitudeSchema = createQueryNumberSchema(-180, 180);
const latitudeSchema = createQueryNumberSchema(-90, 90);
const edgesSchema = z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]);

export const bboxSchema = z
  .string()
  .transform((text, validation): Bbox => {
    const edges = edgesSchema.safeParse(text.split(','));
    if (!edges.success) {
      validation.addIssue(
        'must be west,south,east,north with longitudes within ±180 and latitudes within ±90',
      );
      return z.NEVER;
    }
    const [west, south, east, north] = edges.data;
    if (south > north) validation.addIssue(`south (${south}) must not exceed north (${north})`);
    return { west, south, east, north };
  })
  .describe('west,south,east,north; west > east crosses the antimeridian');

export function containsPosition(bbox: Bbox, { lat, lng }: Coordinate): boolean {
  if (lat < bbox.south || lat > bbox.north) return false;
  return bbox.west <= bbox.east
    ? lng >= bbox.west && lng <= bbox.east
    : lng >= bbox.west || lng <= bbox.east;
}

export function splitAtAntimeridian(bbox: Bbox): Bbox[] {
  if (bbox.west <= bbox.east) return [bbox];
  return [
    { ...bbox, east: 180 },
    { ...bbox, west: -180 },
  ];
}
