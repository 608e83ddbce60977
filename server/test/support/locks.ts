import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../../src/db/database.js';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 20 };

/** Blocks writes to the table, and so their request or job, until the result is called. */
export async function lockTable(database: Database, tableName: string) {
  const transaction = await database.startTransaction().execute();
  await sql`LOCK TABLE ${sql.table(tableName)} IN SHARE MODE`.execute(transaction);
  return () => transaction.rollback().execute();
}

/** Resolves once `queryCount` queries wait for a lock. */
export async function waitForBlockedQueries(database: Database, queryCount: number) {
  await vi.waitUntil(async () => {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(database);
    return rows.length >= queryCount;
  }, WAIT_OPTIONS);
}
