import type { AppContext } from '../../context.js';
import { formatDisplayName } from './display-name.js';
import { listRankedUsers, type RankedUser } from './leaderboard.repository.js';
import { ALL_TIME_PERIOD, formatMonth } from './point-rules.js';

function createLeaderboardRow(user: RankedUser) {
  return {
    user_id: user.user_id,
    rank: user.rank,
    display_name: formatDisplayName(user),
    points: user.points,
    badges: user.badges,
  };
}

export async function getLeaderboard(context: AppContext, userId: string, period: 'month' | 'all') {
  const { clock, config, pool } = context;
  const storedPeriod =
    period === 'all' ? ALL_TIME_PERIOD : formatMonth(clock.now(), config.leaderboardTimeZone);
  const { leaders, caller } = await listRankedUsers(pool, storedPeriod, userId);
  return {
    items: leaders.map(createLeaderboardRow),
    next_cursor: null,
    me: caller ? createLeaderboardRow(caller) : null,
  };
}
