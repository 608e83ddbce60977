import {
  assertOverridesExist,
  createColumnMap,
  findColumns,
  readFieldValues,
  type ColumnOverrides,
} from '../columns.js';
import { ImportError, type SourceRow } from '../import.types.js';
import { readCsvRows } from '../read-csv.js';
import { calculateCenter, type JsonFeature } from './json-features.js';
import { PLACE_ALIASES, type PlaceField } from './place-fields.js';
import { readGeoJsonFeatures } from './read-geojson.js';
import { readOverpassFeatures } from './read-overpass.js';

const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;

/** Reads GeoJSON, Overpass JSON or CSV. The content selects the format, not the file name. */
export function readPlaceRows(text: string, overrides?: ColumnOverrides): SourceRow<PlaceField>[] {
  if (!JSON_START_PATTERN.test(text)) {
    return readCsvRows(
      text,
      { aliases: PLACE_ALIASES, requiredFields: ['name', 'lat', 'lng'] },
      overrides,
    );
  }

  const features = readJsonFeatures(parseJson(text));
  const columnMap = createColumnMap(PLACE_ALIASES, overrides);
  const propertyNames = new Set(features.flatMap(({ properties }) => Object.keys(properties)));
  assertOverridesExist(propertyNames, overrides);

  return features.map(({ label, id, properties, readPositions }) => ({
    label,
    readValues: () => {
      const { lat, lng } = calculateCenter(readPositions());
      const columns = findColumns(Object.keys(properties), columnMap);
      const values = readFieldValues(Object.values(properties).map(formatProperty), columns);
      return { ...values, id: id ?? values.id, lat: String(lat), lng: String(lng) };
    },
  }));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) throw new ImportError(`invalid JSON: ${error.message}`);
    throw error;
  }
}

function readJsonFeatures(json: unknown): JsonFeature[] {
  const isOverpass = typeof json === 'object' && json !== null && 'elements' in json;
  return isOverpass ? readOverpassFeatures(json) : readGeoJsonFeatures(json);
}

function formatProperty(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatProperty).join('; ');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}
