import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import type { PlaceKind } from '../../modules/places/places.schemas.js';
import type { ColumnOverrides } from '../columns.js';
import { RowError, type FieldValues, type ParseResult } from '../import.types.js';
import { parseRows } from '../parse-rows.js';
import { normalizePhone } from '../phone.js';
import {
  collapseWhitespace,
  createNameAndCoordinateKey,
  parseNamedCoordinate,
  type NamedCoordinate,
} from '../values.js';
import { parseOsmId } from './osm-id.js';
import type { PlaceField } from './place-fields.js';
import { readPlaceRows } from './read-place-rows.js';

export interface ImportedPlace extends NamedCoordinate {
  kind: PlaceKind;
  phone: string | null;
  address: string | null;
  opening_hours: string | null;
  osm_id: string | null;
}

export interface PlaceParseOptions {
  /** The kind of rows that state none. */
  kind?: PlaceKind;
  /** The country of local phone numbers in rows that state none. */
  country?: CountryCode;
  column?: ColumnOverrides;
}

type PlaceValues = FieldValues<PlaceField>;

/** OpenStreetMap's amenity=shelter is a bus or picnic shelter, so it is absent here. */
const KINDS_BY_AMENITY = new Map<string, PlaceKind>([
  ['veterinary', 'vet'],
  ['animal_shelter', 'shelter'],
]);

const KINDS_BY_LABEL = new Map<string, PlaceKind>([
  ...KINDS_BY_AMENITY,
  ['vet', 'vet'],
  ['veterinarian', 'vet'],
  ['shelter', 'shelter'],
]);

export function parsePlaces(
  text: string,
  options: PlaceParseOptions = {},
): ParseResult<ImportedPlace> {
  return parseRows(readPlaceRows(text, options.column), {
    parseItem: (values, addWarning) => ({
      ...parseNamedCoordinate(values),
      kind: parseKind(values, options.kind),
      phone: parsePhone(values, options.country, addWarning),
      address: formatAddress(values),
      opening_hours: values.opening_hours ? collapseWhitespace(values.opening_hours) : null,
      osm_id: parseOsmId(values, addWarning),
    }),
    createKey: (place) => place.osm_id ?? createNameAndCoordinateKey(place),
  });
}

function parseKind({ kind, amenity }: PlaceValues, defaultKind?: PlaceKind): PlaceKind {
  if (kind) return lookUpKind('kind', kind, KINDS_BY_LABEL);
  if (amenity) return lookUpKind('amenity', amenity, KINDS_BY_AMENITY);
  if (defaultKind) return defaultKind;
  throw new RowError('kind is missing; pass --kind vet or --kind shelter');
}

function lookUpKind(field: string, value: string, kinds: Map<string, PlaceKind>): PlaceKind {
  const kind = value
    .split(';')
    .map((label) => kinds.get(label.trim().toLowerCase().replace(/\s+/g, '_')))
    .find(Boolean);
  if (!kind) {
    const expectedValues = [...kinds.keys()].join(', ');
    throw new RowError(`${field} ${JSON.stringify(value)} must be one of ${expectedValues}`);
  }
  return kind;
}

function parsePhone(
  values: PlaceValues,
  defaultCountry: CountryCode | undefined,
  addWarning: (cause: string) => void,
): string | null {
  if (!values.phone) return null;
  const rowCountry = values.country?.toUpperCase() ?? '';
  const country = isSupportedCountry(rowCountry) ? rowCountry : defaultCountry;
  const phone = normalizePhone(values.phone, country);
  if (!phone) {
    const hint = country || values.phone.startsWith('+') ? '' : '; local numbers need --country';
    addWarning(`phone ${JSON.stringify(values.phone)} is invalid and was omitted${hint}`);
  }
  return phone ?? null;
}

function formatAddress({ address, street, house_number, city }: PlaceValues): string | null {
  const streetLine = street && [street, house_number].filter(Boolean).join(' ');
  return collapseWhitespace(address ?? [streetLine, city].filter(Boolean).join(', ')) || null;
}
