import { RowError, type FieldValues, type ParseResult, type SourceRow } from './import.types.js';

interface RowParser<Field extends string, Item> {
  /** Throws RowError to skip the row. */
  parseItem: (values: FieldValues<Field>, addWarning: (cause: string) => void) => Item;
  /** Of the rows that share a key, the first is imported. */
  createKey: (item: Item) => string;
}

export function parseRows<Field extends string, Item>(
  rows: readonly SourceRow<Field | 'name'>[],
  { parseItem, createKey }: RowParser<Field | 'name', Item>,
): ParseResult<Item> {
  const result: ParseResult<Item> = { items: [], skippedRows: [], warnings: [] };
  const labelsByKey = new Map<string, string>();

  for (const row of rows) {
    let label = row.label;
    try {
      const values = row.readValues();
      if (values.name) label += ` ${JSON.stringify(values.name.slice(0, 60))}`;

      const warningCauses: string[] = [];
      const item = parseItem(values, (cause) => warningCauses.push(cause));
      const key = createKey(item);
      const firstLabel = labelsByKey.get(key);
      if (firstLabel) throw new RowError(`duplicate of ${firstLabel}`);

      labelsByKey.set(key, row.label);
      result.items.push(item);
      result.warnings.push(...warningCauses.map((cause) => ({ label, cause })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.skippedRows.push({ label, cause: error.message });
    }
  }
  return result;
}
