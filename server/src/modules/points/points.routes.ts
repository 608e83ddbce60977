import { defineRoute } from '../../http/route.js';
import { getLeaderboard } from './leaderboard.service.js';
import { getLeaderboardOperation } from './points.schemas.js';

export const pointRoutes = [
  defineRoute(getLeaderboardOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await getLeaderboard(context, user.id, query.period),
  })),
];
