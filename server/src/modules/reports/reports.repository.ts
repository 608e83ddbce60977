import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { deriveReportStatus, isReportReadable } from '../visibility/visibility.js';

export function createReportNotFoundProblem(reportId: string): ProblemError {
  return new ProblemError('not_found', `report ${reportId} does not exist or is not visible`);
}

/** Returns the row with its derived status, or throws `not_found` if the viewer cannot read it. */
export async function requireReport(
  database: Database,
  reportId: string,
  viewerId: string,
  now: Date,
  { lock = false }: { lock?: boolean } = {},
) {
  const row = await database
    .selectFrom('reports')
    .select(['id', 'owner_id', 'lat', 'lng', 'is_emergency', 'was_emergency'])
    .select(deriveReportStatus(now).as('status'))
    .where('id', '=', reportId)
    .where(isReportReadable(viewerId, now))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!row) throw createReportNotFoundProblem(reportId);
  return row;
}

/** The owner, note authors and claimants of the row in `reports`, as the column `user_id`. */
export function selectFollowers() {
  return sql`
    SELECT reports.owner_id AS user_id
    UNION SELECT author_id FROM notes WHERE report_id = reports.id
    UNION SELECT helper_id FROM help_claims WHERE report_id = reports.id AND helper_id IS NOT NULL`;
}

/** Followers who have neither muted the report nor blocked its owner. */
export async function listFollowerIds(database: Database, reportId: string): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    SELECT user_id FROM reports, LATERAL (${selectFollowers()}) AS followers
    WHERE reports.id = ${reportId}
    EXCEPT SELECT user_id FROM report_mutes WHERE report_id = ${reportId}
    EXCEPT SELECT blocker_id FROM blocks JOIN reports ON owner_id = blocked_id
    WHERE reports.id = ${reportId}
  `.execute(database);
  return rows.map((row) => row.user_id);
}
