import { z } from 'zod';
import type { Coordinate } from '../../db/geography.js';
import { ImportError, RowError } from '../import.types.js';
import { describeFirstIssue, propertiesSchema, type JsonFeature } from './json-features.js';

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.number(),
  tags: propertiesSchema.optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: pointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: z.array(pointSchema.nullable()).optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(z.object({ type: z.string(), ref: z.number() })).optional(),
});

const documentSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

type OverpassElement = z.infer<typeof elementSchema>;

export function readOverpassFeatures(json: unknown): JsonFeature[] {
  const { data: document, error } = documentSchema.safeParse(json);
  if (error) throw new ImportError(`invalid Overpass JSON: ${describeFirstIssue(error)}`);
  if (document.remark?.includes('error')) {
    throw new ImportError(`the Overpass result is incomplete: ${document.remark}`);
  }

  const { elements } = document;
  const elementsById = new Map(elements.map((element) => [formatOsmId(element), element]));
  const referencedIds = new Set(elements.flatMap(listReferencedIds));
  // The vertices and entrances of a building are in the file only to supply its coordinates.
  const isPlaceCandidate = (element: OverpassElement) =>
    element.tags?.amenity !== undefined || !referencedIds.has(formatOsmId(element));

  return elements.filter(isPlaceCandidate).map((element) => ({
    label: formatOsmId(element),
    id: formatOsmId(element),
    properties: element.tags ?? {},
    readPositions: () => readPositions(element, elementsById),
  }));
}

function formatOsmId({ type, id }: OverpassElement): string {
  return `${type}/${id}`;
}

/** Omits nested relations, which can form a cycle. */
function listReferencedIds({ nodes = [], members = [] }: OverpassElement): string[] {
  return [
    ...nodes.map((id) => `node/${id}`),
    ...members.filter(({ type }) => type !== 'relation').map(({ type, ref }) => `${type}/${ref}`),
  ];
}

function readPositions(
  element: OverpassElement,
  elementsById: ReadonlyMap<string, OverpassElement>,
): Coordinate[] {
  const { lat, lon, center, bounds, geometry } = element;
  if (lat !== undefined && lon !== undefined) return [{ lat, lng: lon }];
  if (center) return [{ lat: center.lat, lng: center.lon }];
  if (bounds) {
    return [
      { lat: bounds.minlat, lng: bounds.minlon },
      { lat: bounds.maxlat, lng: bounds.maxlon },
    ];
  }
  if (geometry)
    return geometry.flatMap((point) => (point ? { lat: point.lat, lng: point.lon } : []));

  return listReferencedIds(element).flatMap((id) => {
    const referencedElement = elementsById.get(id);
    if (!referencedElement) {
      throw new RowError(`${id} is not in the file; end the Overpass query with "out center;"`);
    }
    return readPositions(referencedElement, elementsById);
  });
}
