import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  assertOverridesExist,
  createColumnMap,
  findColumns,
  normalizeHeader,
  readFieldValues,
  type Column,
  type ColumnAliases,
  type ColumnMap,
  type ColumnOverrides,
} from './columns.js';
import { ImportError, RowError, type SourceRow } from './import.types.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

export interface CsvLayout<Field extends string> {
  aliases: ColumnAliases<Field>;
  requiredFields: readonly Field[];
}

interface Header<Field extends string> {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Column<Field>[];
  missingFields: Field[];
}

/** Returns the non-empty rows below the header, labelled with their spreadsheet row number. */
export function readCsvRows<Field extends string>(
  text: string,
  layout: CsvLayout<Field>,
  overrides?: ColumnOverrides,
): SourceRow<Field>[] {
  const header = findHeader(text, layout, createColumnMap(layout.aliases, overrides));
  assertOverridesExist(header.cells, overrides);
  assertUniqueColumns(header);

  const records = parseRecords(text, { delimiter: header.delimiter });
  assertQuotesClosed(records);

  return records.flatMap((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || cells.every((cell) => cell.trim() === '')) return [];
    return [{ label: `row ${rowIndex + 1}`, readValues: () => readRowValues(cells, header) }];
  });
}

/** The header is the first row that has every required column, under any delimiter. */
function findHeader<Field extends string>(
  text: string,
  { requiredFields }: CsvLayout<Field>,
  columnMap: ColumnMap<Field>,
): Header<Field> {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(text, { delimiter, to: MAX_HEADER_ROW, skip_records_with_error: true }).map(
      (cells, rowIndex) => {
        const columns = findColumns(cells, columnMap);
        const missingFields = requiredFields.filter(
          (field) => !columns.some((column) => column.field === field),
        );
        return { delimiter, rowIndex, cells, columns, missingFields };
      },
    ),
  );
  const [header] = candidates.sort(
    (first, second) =>
      first.missingFields.length - second.missingFields.length || first.rowIndex - second.rowIndex,
  );
  if (!header) throw new ImportError('the file has no rows');
  if (header.missingFields.length > 0) {
    const options = header.missingFields.map((field) => `--column ${field}=<header>`);
    throw new ImportError(
      `no column found for ${header.missingFields.join(', ')}; pass ${options.join(' ')}`,
    );
  }
  return header;
}

function assertUniqueColumns<Field extends string>({ cells, columns }: Header<Field>): void {
  const headers = columns.map(({ index }) => normalizeHeader(cells[index] ?? ''));
  const duplicate = headers.find((header, index) => headers.indexOf(header) !== index);
  if (duplicate) throw new ImportError(`column "${duplicate}" appears twice; rename one of them`);
}

/** With relax_quotes, an unclosed quote keeps its opening mark and absorbs the next rows. */
function assertQuotesClosed(records: readonly string[][]): void {
  const rowIndex = records.findIndex((cells) => cells.some((cell) => /^"[^"]*[\r\n]/.test(cell)));
  if (rowIndex >= 0)
    throw new ImportError(`invalid CSV: row ${rowIndex + 1} has an unclosed quote`);
}

function readRowValues<Field extends string>(cells: string[], header: Header<Field>) {
  const hasTrailingDelimiter = cells.length === header.cells.length + 1 && cells.at(-1) === '';
  if (cells.length > header.cells.length && !hasTrailingDelimiter) {
    throw new RowError(
      `${cells.length} cells for ${header.cells.length} columns; quote values that contain ${JSON.stringify(header.delimiter)}`,
    );
  }
  return readFieldValues(cells, header.columns);
}

function parseRecords(text: string, options: Options): string[][] {
  try {
    return parse(text, { ...PARSER_OPTIONS, ...options });
  } catch (error) {
    if (error instanceof CsvError) throw new ImportError(`invalid CSV: ${error.message}`);
    throw error;
  }
}
