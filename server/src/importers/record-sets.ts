import { sql } from 'kysely';
import { splitIntoChunks } from '../collections.js';
import type { DB } from '../db/database.generated.js';

const BATCH_ROW_COUNT = 10_000;

/** Splits rows into table expressions. Each is one JSON parameter, whatever its row count. */
export function* createRecordSets(table: keyof DB, rows: readonly object[]) {
  for (const batch of splitIntoChunks(rows, BATCH_ROW_COUNT)) {
    const json = JSON.stringify(batch);
    yield sql`json_populate_recordset(NULL::${sql.table(table)}, ${json})`;
  }
}
