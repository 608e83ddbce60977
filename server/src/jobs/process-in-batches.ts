import type { Database } from '../db/database.js';

const BATCH_SIZE = 200;
/** Keeps one run short. A larger backlog continues in the job's next run. */
const MAX_BATCH_COUNT = 100;

interface DueRowQuery {
  limit(rowCount: number): {
    forUpdate(): { skipLocked(): { execute(): Promise<{ id: string }[]> } };
  };
}

/**
 * Locks and processes due rows, one transaction per batch. Rows that a request or another process
 * has locked wait for the next run. After `processRows`, `selectDueRows` must not match a row again.
 */
export async function processInBatches(
  database: Database,
  selectDueRows: (transaction: Database) => DueRowQuery,
  processRows: (transaction: Database, ids: string[]) => Promise<void>,
): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    const rowCount = await database.transaction().execute(async (transaction) => {
      const rows = await selectDueRows(transaction)
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .execute();
      const ids = rows.map((row) => row.id);
      if (ids.length > 0) await processRows(transaction, ids);
      return ids.length;
    });
    if (rowCount < BATCH_SIZE) return;
  }
}
