import { sql } from 'kysely';
import type { Database } from '../db/database.js';

/** The blocked user ids of each session. An ended or suspended session has no entry. */
export async function loadBlockedIdsBySession(
  database: Database,
  sessionIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([
      'sessions.id',
      sql<string[]>`ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id)`.as(
        'blocked_ids',
      ),
    ])
    .where('sessions.id', '=', sql<string>`ANY(${sessionIds})`)
    .where('users.suspended', 'is', false)
    .execute();
  return new Map(rows.map((row) => [row.id, row.blocked_ids]));
}
