import { z } from 'zod';
import { countSchema, timestampSchema, uuidSchema } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

export const badgeCodeSchema = z
  .enum(['first_report', 'ten_helps', 'five_emergencies'])
  .meta({ id: 'BadgeCode' });

export const badgeProgressSchema = z
  .object({
    code: badgeCodeSchema,
    count: countSchema,
    required_count: countSchema,
    earned_at: timestampSchema.nullable(),
  })
  .meta({ id: 'BadgeProgress' });

const leaderboardRowSchema = z
  .object({
    user_id: uuidSchema,
    rank: z.int(),
    display_name: z.string(),
    points: countSchema,
    badges: z.array(badgeCodeSchema),
  })
  .meta({ id: 'LeaderboardRow' });

export const getLeaderboardOperation = defineOperation({
  operationId: 'getLeaderboard',
  method: 'get',
  path: '/leaderboard',
  summary: "List the top 50 users and the caller's own row",
  access: 'user',
  query: z.object({ period: z.enum(['month', 'all']).default('month') }),
  responses: {
    200: z
      .object({
        items: z.array(leaderboardRowSchema),
        next_cursor: z.null(),
        me: z.union([leaderboardRowSchema, z.null()]),
      })
      .meta({ id: 'Leaderboard' }),
  },
});
