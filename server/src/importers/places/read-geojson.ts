import { z } from 'zod';
import type { Coordinate } from '../../db/geography.js';
import { ImportError, RowError } from '../import.types.js';
import { describeFirstIssue, propertiesSchema, type JsonFeature } from './json-features.js';

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.union([z.string(), z.number()]).nullish(),
  properties: propertiesSchema.nullish(),
  geometry: z.unknown().optional(),
});

const documentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) }),
  featureSchema,
]);

const geometrySchema = z.union([
  z.object({ coordinates: z.array(z.unknown()) }),
  z.object({ geometries: z.array(z.unknown()) }),
]);

export function readGeoJsonFeatures(json: unknown): JsonFeature[] {
  const { data: document, error } = documentSchema.safeParse(json);
  if (error) {
    throw new ImportError(`expected GeoJSON or Overpass JSON: ${describeFirstIssue(error)}`);
  }
  const features = document.type === 'Feature' ? [document] : document.features;
  return features.map(({ id, properties, geometry }, index) => ({
    label: `feature ${index + 1}`,
    id: id?.toString(),
    properties: properties ?? {},
    readPositions: () => readGeometry(geometry),
  }));
}

function readGeometry(value: unknown): Coordinate[] {
  const { data: geometry } = geometrySchema.safeParse(value);
  if (!geometry) throw new RowError('geometry is missing');
  return 'geometries' in geometry
    ? geometry.geometries.flatMap(readGeometry)
    : readCoordinates(geometry.coordinates);
}

/** Reads a position, or positions nested to any depth (lines, rings, polygons). */
function readCoordinates(coordinates: unknown[]): Coordinate[] {
  if (coordinates.every((item) => Array.isArray(item))) return coordinates.flatMap(readCoordinates);
  const [lng, lat] = coordinates;
  if (typeof lng !== 'number' || typeof lat !== 'number') {
    throw new RowError('geometry coordinates must be [lng, lat] numbers');
  }
  return [{ lat, lng }];
}
