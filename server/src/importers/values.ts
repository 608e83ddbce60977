import { RowError, type FieldValues } from './import.types.js';

const MAX_NAME_LENGTH = 200;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export interface NamedCoordinate {
  name: string;
  lat: number;
  lng: number;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function requireValue(field: string, value: string | undefined): string {
  if (value === undefined) throw new RowError(`${field} is missing`);
  return value;
}

export function parseNamedCoordinate(values: FieldValues<keyof NamedCoordinate>): NamedCoordinate {
  const name = collapseWhitespace(requireValue('name', values.name));
  if (name.length > MAX_NAME_LENGTH) {
    throw new RowError(`name has ${name.length} characters; the limit is ${MAX_NAME_LENGTH}`);
  }
  const lat = parseDegrees('lat', requireValue('lat', values.lat), 90);
  const lng = parseDegrees('lng', requireValue('lng', values.lng), 180);
  if (lat === 0 && lng === 0) {
    throw new RowError('lat and lng are both 0, which denotes an unknown position');
  }
  return { name, lat, lng };
}

/** Identifies a row that has no OSM id. Five decimals are about one metre. */
export function createNameAndCoordinateKey({ name, lat, lng }: NamedCoordinate): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)},${name.toLowerCase()}`;
}

/** Degrees never need a thousands separator, so a comma is always the decimal separator. */
function parseDegrees(field: string, value: string, limit: number): number {
  const decimal = value.replace(',', '.').replace('\u2212', '-').replace(/\s*°$/, '');
  if (!DECIMAL_PATTERN.test(decimal)) {
    throw new RowError(`${field} ${JSON.stringify(value)} is not a number in decimal degrees`);
  }
  const degrees = Number(decimal);
  if (Math.abs(degrees) > limit) {
    throw new RowError(`${field} ${value} must be between -${limit} and ${limit}`);
  }
  return degrees;
}
