import type pg from 'pg';
import type { BadgeCode } from '../../db/database.generated.js';

const LEADERBOARD_ROW_COUNT = 50;

export interface RankedUser {
  user_id: string;
  rank: number;
  first_name: string;
  last_name: string;
  points: number;
  badges: BadgeCode[];
}

// The users ahead of the caller are those with more points, those who reached the same score on
// an earlier day, and those who reached it earlier on the same day. Only the last are counted row
// by row. It is a named statement because planning it takes as long as running it.
const LIST_RANKED_USERS = {
  name: 'list_ranked_users',
  text: `
    WITH leaders AS (
      SELECT user_id, points, row_number() OVER (ORDER BY points DESC, reached_at, user_id) AS rank
      FROM point_totals
      WHERE period = $1 AND is_ranked
      ORDER BY points DESC, reached_at, user_id
      LIMIT ${LEADERBOARD_ROW_COUNT}
    ), caller AS (
      SELECT user_id, points, 1 + (
        SELECT coalesce(sum(user_count), 0) FROM score_counts
        WHERE period = $1 AND points > own.points
      ) + (
        SELECT coalesce(sum(user_count), 0) FROM score_day_counts
        WHERE period = $1 AND points = own.points AND day < date_trunc('day', own.reached_at, 'UTC')
      ) + (
        SELECT count(*) FROM point_totals
        WHERE period = $1 AND is_ranked AND points = own.points
          AND reached_at BETWEEN date_trunc('day', own.reached_at, 'UTC') AND own.reached_at
          AND (reached_at < own.reached_at OR user_id < own.user_id)
      ) AS rank
      FROM point_totals AS own
      WHERE user_id = $2 AND period = $1 AND is_ranked
    )
    SELECT user_id, rank::integer, first_name, last_name, points,
           ARRAY(SELECT code::text FROM badges WHERE user_id = users.id ORDER BY badges.code) AS badges
    FROM (TABLE leaders UNION TABLE caller) AS ranked
    JOIN users ON users.id = ranked.user_id
    ORDER BY rank`,
};

/** `caller` is undefined when that user has no points in `period`. */
export async function listRankedUsers(pool: pg.Pool, period: string, callerId: string) {
  const { rows } = await pool.query<RankedUser>({
    ...LIST_RANKED_USERS,
    values: [period, callerId],
  });
  return {
    leaders: rows.slice(0, LEADERBOARD_ROW_COUNT),
    caller: rows.find((row) => row.user_id === callerId),
  };
}
