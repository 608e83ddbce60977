import { sql } from 'kysely';
import type { Database } from '../src/db/database.js';

/** Deletes queued jobs, counters and all users with their content. Reference data stays. */
export async function resetData(database: Database): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
  `.execute(database);
  for (const tableName of ['users', 'rate_limits', 'media_deletions'] as const) {
    await database.deleteFrom(tableName).execute();
  }
}
