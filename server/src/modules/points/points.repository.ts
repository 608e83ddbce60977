import { sql } from 'kysely';
import type { BadgeCode } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { ALL_TIME_PERIOD, type ActivityCounts } from './point-rules.js';

export async function countRewardedNotes(
  database: Database,
  userId: string,
  since: Date,
): Promise<number> {
  const { note_count } = await database
    .selectFrom('point_events')
    .select(sql<number>`count(*)::integer`.as('note_count'))
    .where('user_id', '=', userId)
    .where('reason', '=', 'note')
    .where('created_at', '>', since)
    .executeTakeFirstOrThrow();
  return note_count;
}

export function sumLedger(
  database: Database,
  userId: string,
): Promise<ActivityCounts & { points: number }> {
  const isHelp = sql`reason IN ('verified_help', 'approved_help')`;
  return database
    .selectFrom('point_events')
    .select([
      sql<number>`coalesce(sum(points), 0)::integer`.as('points'),
      sql<number>`count(*) FILTER (WHERE reason = 'report')::integer`.as('report_count'),
      sql<number>`count(*) FILTER (WHERE ${isHelp})::integer`.as('help_count'),
      sql<number>`count(*) FILTER (WHERE ${isHelp} AND is_emergency)::integer`.as(
        'emergency_help_count',
      ),
    ])
    .where('user_id', '=', userId)
    .where('is_reversed', '=', false)
    .executeTakeFirstOrThrow();
}

/** Makes the user's rows of `point_totals` equal to the ledger, writing only those that differ. */
export async function updateTotals(transaction: Database, userId: string): Promise<void> {
  await sql`
    WITH sums AS (
      SELECT coalesce(month, ${ALL_TIME_PERIOD}) AS period,
             sum(points) AS points,
             max(created_at) AS reached_at
      FROM point_events
      WHERE user_id = ${userId} AND NOT is_reversed
      GROUP BY ROLLUP (month)
      HAVING count(*) > 0
    ), deleted AS (
      DELETE FROM point_totals WHERE user_id = ${userId} AND period NOT IN (SELECT period FROM sums)
    )
    INSERT INTO point_totals (user_id, period, points, reached_at, is_ranked)
    SELECT users.id, period, points, reached_at, NOT users.suspended
    FROM sums JOIN users ON users.id = ${userId}
    ON CONFLICT (user_id, period) DO UPDATE
      SET points = excluded.points, reached_at = excluded.reached_at
      WHERE (point_totals.points, point_totals.reached_at) <> (excluded.points, excluded.reached_at)
  `.execute(transaction);
}

export function listBadges(database: Database, userId: string) {
  return database
    .selectFrom('badges')
    .select(['code', 'earned_at'])
    .where('user_id', '=', userId)
    .orderBy('code')
    .execute();
}

/** A badge that the user already holds keeps its `earned_at`. */
export async function replaceBadges(
  transaction: Database,
  userId: string,
  codes: readonly BadgeCode[],
  now: Date,
): Promise<void> {
  await sql`
    WITH deleted AS (
      DELETE FROM badges WHERE user_id = ${userId} AND code <> ALL (${codes}::badge_code[])
    )
    INSERT INTO badges (user_id, code, earned_at)
    SELECT ${userId}, unnest(${codes}::badge_code[]), ${now}
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}
