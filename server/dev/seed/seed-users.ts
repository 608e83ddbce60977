import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import type { PointReason } from '../../src/db/database.generated.js';
import type { Database } from '../../src/db/database.js';
import { hashPassword } from '../../src/modules/passwords/password-hash.js';
import { formatMonth, POINTS_BY_REASON } from '../../src/modules/points/point-rules.js';
import { recalculatePoints } from '../../src/modules/points/points.service.js';
import { DEMO_USERS, type DemoActivity, type DemoUser } from './demo-users.js';
import { getPastTime, type Seeder } from './seeder.js';
import { TEST_PASSWORD } from './test-logins.js';

const DAY_MINUTES = 24 * 60;

function getEmail(userKey: string): string {
  return `${userKey}@example.com`;
}

export async function hasDemoUsers(database: Database): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', 'in', Object.keys(DEMO_USERS).map(getEmail))
    .executeTakeFirst();
  return user !== undefined;
}

function createPointEvents(activity: DemoActivity) {
  const repeatEvent = (length: number, reason: PointReason, is_emergency = false) =>
    Array.from({ length }, () => ({
      item_id: randomUUID(),
      reason,
      points: POINTS_BY_REASON[reason],
      is_emergency,
    }));
  return [
    ...repeatEvent(activity.reports ?? 0, 'report'),
    ...repeatEvent(activity.notes ?? 0, 'note'),
    ...repeatEvent(activity.helps ?? 0, 'verified_help'),
    ...repeatEvent(activity.emergencyHelps ?? 0, 'verified_help', true),
  ];
}

async function seedLedger(
  context: AppContext,
  transaction: Database,
  userId: string,
  user: DemoUser,
) {
  const timeZone = context.config.leaderboardTimeZone;
  const earlierTime = getPastTime(context, 45 * DAY_MINUTES);
  // These events count for the current month on its first days too, and are old enough to leave
  // the daily allowance of rewarded notes untouched.
  const recentEvents = createPointEvents(user.thisMonth).map((event) => ({
    ...event,
    month: formatMonth(context.clock.now(), timeZone),
    created_at: getPastTime(context, 2 * DAY_MINUTES),
  }));
  const earlierEvents = createPointEvents(user.earlier ?? {}).map((event) => ({
    ...event,
    month: formatMonth(earlierTime, timeZone),
    created_at: earlierTime,
  }));
  await transaction
    .insertInto('point_events')
    .values([...earlierEvents, ...recentEvents].map((event) => ({ ...event, user_id: userId })))
    .execute();
  await recalculatePoints(context, transaction, userId);
}

export async function seedUsers(context: AppContext, transaction: Database) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const userIds: Record<string, string> = {};
  for (const [userKey, user] of Object.entries<DemoUser>(DEMO_USERS)) {
    const id = randomUUID();
    await transaction
      .insertInto('users')
      .values({
        id,
        email: getEmail(userKey),
        password_hash: passwordHash,
        first_name: user.name[0],
        last_name: user.name[1],
        role: user.role ?? 'user',
        created_at: getPastTime(context, 90 * DAY_MINUTES),
      })
      .execute();
    await seedLedger(context, transaction, id, user);
    userIds[userKey] = id;
  }
  return userIds as Seeder['userIds'];
}
