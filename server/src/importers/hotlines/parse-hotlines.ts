import { LAT_ALIASES, LNG_ALIASES, type ColumnOverrides } from '../columns.js';
import { RowError, type ParseResult } from '../import.types.js';
import { parseRows } from '../parse-rows.js';
import { normalizePhone } from '../phone.js';
import { readCsvRows } from '../read-csv.js';
import {
  collapseWhitespace,
  createNameAndCoordinateKey,
  parseNamedCoordinate,
  requireValue,
  type NamedCoordinate,
} from '../values.js';

export interface ImportedHotline extends NamedCoordinate {
  phone: string;
  radius_meters: number;
}

/** The minimum also rejects a radius that was entered in kilometres. */
const MIN_RADIUS_METERS = 500;
const MAX_RADIUS_METERS = 5_000_000;

const HOTLINE_LAYOUT = {
  aliases: {
    name: ['name'],
    phone: ['phone', 'telephone', 'tel', 'phone_number'],
    lat: LAT_ALIASES,
    lng: LNG_ALIASES,
    radius_meters: ['radius_meters', 'radius_metres', 'radius_m', 'radius'],
  },
  requiredFields: ['name', 'phone', 'lat', 'lng', 'radius_meters'],
} as const;

export function parseHotlines(
  text: string,
  options: { column?: ColumnOverrides } = {},
): ParseResult<ImportedHotline> {
  return parseRows(readCsvRows(text, HOTLINE_LAYOUT, options.column), {
    parseItem: (values) => ({
      ...parseNamedCoordinate(values),
      phone: parseHotlinePhone(requireValue('phone', values.phone)),
      radius_meters: parseRadius(requireValue('radius_meters', values.radius_meters)),
    }),
    createKey: createNameAndCoordinateKey,
  });
}

/** Hotlines are often short codes (311) with no international form; those stay as written. */
function parseHotlinePhone(value: string): string {
  const phone = collapseWhitespace(value).replace(/\p{Dash}/gu, '-');
  const digitCount = phone.replace(/\D/g, '').length;
  // A spreadsheet that treats the column as numeric writes 311 as "311.0" or "311.00".
  const isDecimalNumber = /^\d+\.\d+$/.test(phone);
  const hasValidSyntax = /^\+?[\d ().-]+$/.test(phone) && !phone.includes(' - ');
  if (!hasValidSyntax || isDecimalNumber || digitCount < 2 || digitCount > 15) {
    throw new RowError(`phone ${JSON.stringify(value)} must be one number of 2 to 15 digits`);
  }
  if (!phone.startsWith('+')) return phone;

  const internationalPhone = normalizePhone(phone);
  if (!internationalPhone) throw new RowError(`phone ${JSON.stringify(value)} is invalid`);
  return internationalPhone;
}

/** A radius has no millimetres, so a separator before three digits groups thousands. */
function parseRadius(value: string): number {
  const [, wholeMeters] =
    /^\+?(\d+|\d{1,3}(?:[\s.,'’]\d{3})+)(?:[.,]\d{1,2})?(?:\s*m)?$/.exec(value) ?? [];
  const radiusMeters = Number(wholeMeters?.replace(/\D/g, ''));
  if (!(radiusMeters >= MIN_RADIUS_METERS && radiusMeters <= MAX_RADIUS_METERS)) {
    throw new RowError(
      `radius_meters ${JSON.stringify(value)} must be a number from ${MIN_RADIUS_METERS} to ${MAX_RADIUS_METERS}`,
    );
  }
  return radiusMeters;
}
