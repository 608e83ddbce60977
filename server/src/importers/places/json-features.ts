import { z } from 'zod';
import type { Coordinate } from '../../db/geography.js';
import { RowError } from '../import.types.js';

/** What GeoJSON features and Overpass elements have in common. */
export interface JsonFeature {
  label: string;
  id?: string;
  properties: Record<string, unknown>;
  /** Returns the vertices of the geometry. Throws RowError when it is malformed or incomplete. */
  readPositions: () => Coordinate[];
}

export const propertiesSchema = z.record(z.string(), z.unknown());

/** A larger geometry is not one site, or crosses the antimeridian. */
const MAX_SPAN_DEGREES = 1;

/** Returns the centre of the bounding box, as Overpass does for `out center`. */
export function calculateCenter(positions: readonly Coordinate[]): Coordinate {
  if (positions.length === 0) throw new RowError('geometry has no coordinates');
  return {
    lat: calculateMidpoint(positions.map(({ lat }) => lat)),
    lng: calculateMidpoint(positions.map(({ lng }) => lng)),
  };
}

function calculateMidpoint(values: readonly number[]): number {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  if (maximum - minimum > MAX_SPAN_DEGREES) {
    throw new RowError(`geometry spans more than ${MAX_SPAN_DEGREES} degree`);
  }
  return Number(((minimum + maximum) / 2).toFixed(7));
}

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
