import { ImportError, type FieldValues } from './import.types.js';

/** The accepted headers (or JSON property names) of each field, in order of preference. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>;

/** The values of --column: a header by field. */
export type ColumnOverrides = Readonly<Record<string, string>>;

export const LAT_ALIASES = ['lat', 'latitude', '@lat'];
export const LNG_ALIASES = ['lng', 'lon', 'long', 'longitude', '@lon'];

/** Maps "Opening Hours", "opening_hours" and "openingHours" to one key. */
export function normalizeHeader(header: string): string {
  return header
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_:.-]/g, '');
}

/** Maps each normalized header to its field and rank; rank 0 is the preferred header. */
export type ColumnMap<Field extends string> = Map<string, { field: Field; rank: number }>;

export function createColumnMap<Field extends string>(
  aliases: ColumnAliases<Field>,
  overrides: ColumnOverrides = {},
): ColumnMap<Field> {
  const fields = Object.keys(aliases) as Field[];
  const columnMap: ColumnMap<Field> = new Map();
  for (const field of fields.filter((name) => !(name in overrides))) {
    aliases[field].forEach((alias, rank) => columnMap.set(normalizeHeader(alias), { field, rank }));
  }
  for (const [name, header] of Object.entries(overrides)) {
    const field = fields.find((candidate) => candidate === name);
    if (!field) {
      throw new ImportError(`--column field "${name}" must be one of ${fields.join(', ')}`);
    }
    columnMap.set(normalizeHeader(header), { field, rank: 0 });
  }
  return columnMap;
}

export interface Column<Field extends string> {
  field: Field;
  index: number;
}

/** Returns the recognized columns, preferred headers first. */
export function findColumns<Field extends string>(
  headers: readonly string[],
  columnMap: ColumnMap<Field>,
): Column<Field>[] {
  return headers
    .flatMap((header, index) => {
      const match = columnMap.get(normalizeHeader(header));
      return match ? [{ ...match, index }] : [];
    })
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the first non-empty cell of each field. */
export function readFieldValues<Field extends string>(
  cells: readonly string[],
  columns: readonly Column<Field>[],
): FieldValues<Field> {
  const values: FieldValues<Field> = {};
  for (const { field, index } of columns) {
    const value = cleanCell(cells[index] ?? '');
    if (value) values[field] ??= value;
  }
  return values;
}

export function assertOverridesExist(headers: Iterable<string>, overrides: ColumnOverrides = {}) {
  const knownHeaders = new Set(Array.from(headers, normalizeHeader));
  for (const [field, header] of Object.entries(overrides)) {
    if (!knownHeaders.has(normalizeHeader(header))) {
      throw new ImportError(`--column ${field}=${header}: the file has no column "${header}"`);
    }
  }
}

/** Keeps line breaks, which can separate phone numbers. PostgreSQL rejects NUL and lone surrogates. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\0\u200B\uFEFF\p{Bidi_Control}]/gu, '')
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .trim();
}
