import type { Database } from '../db/database.js';

/** One alert can cascade to 50,000 inbox rows, and a batch must end within the statement timeout. */
const BATCH_SIZE = 20;
/** Overlapping runs would occupy the worker and delay alerts. A backlog continues in the next run. */
export const MAX_RUN_DURATION_MS = 30_000;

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
  const deadline = performance.now() + MAX_RUN_DURATION_MS;
  while (performance.now() < deadline) {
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
