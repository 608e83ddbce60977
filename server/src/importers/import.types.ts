/** The file as a whole cannot be imported. The message names the cause and the fix. */
export class ImportError extends Error {}

/** One row cannot be imported; the other rows are unaffected. */
export class RowError extends Error {}

/** A CSV row, GeoJSON feature or Overpass element, before validation. */
export interface SourceRow<Field extends string> {
  /** Locates the row in the file, e.g. "row 7" or "feature 3". */
  label: string;
  /** Returns the trimmed, non-empty values by field. Throws RowError for a malformed row. */
  readValues: () => FieldValues<Field>;
}

export type FieldValues<Field extends string> = Partial<Record<Field, string>>;

export interface RowIssue {
  label: string;
  cause: string;
}

export interface ParseResult<Item> {
  items: Item[];
  skippedRows: RowIssue[];
  /** Rows that are imported without one of their optional values. */
  warnings: RowIssue[];
}

export interface WriteOptions {
  /** Bundled rows never replace rows that an operator imported. */
  isBundled: boolean;
}
