import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { PointReason } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { lockUser } from '../users/users.repository.js';
import {
  BADGE_RULES,
  formatMonth,
  MAX_REWARDED_NOTE_COUNT,
  POINTS_BY_REASON,
} from './point-rules.js';
import {
  countRewardedNotes,
  listBadges,
  replaceBadges,
  sumLedger,
  updateTotals,
} from './points.repository.js';

interface Award {
  /** The id of the report, note or claim. An item earns points at most once. */
  itemId: string;
  userId: string;
  reason: PointReason;
  isEmergency?: boolean;
}

/** Derives the user's totals and badges from the ledger. */
export async function recalculatePoints(
  context: AppContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  await updateTotals(transaction, userId);
  const counts = await sumLedger(transaction, userId);
  const earnedRules = BADGE_RULES.filter((rule) => counts[rule.counter] >= rule.requiredCount);
  const earnedCodes = earnedRules.map((rule) => rule.code);
  await replaceBadges(transaction, userId, earnedCodes, context.clock.now());
}

export async function awardPoints(
  context: AppContext,
  transaction: Database,
  { itemId, userId, reason, isEmergency = false }: Award,
): Promise<void> {
  await lockUser(transaction, userId);
  const now = context.clock.now();
  if (reason === 'note') {
    const noteCount = await countRewardedNotes(transaction, userId, addMilliseconds(now, -DAY_MS));
    if (noteCount >= MAX_REWARDED_NOTE_COUNT) return;
  }
  await transaction
    .insertInto('point_events')
    .values({
      item_id: itemId,
      user_id: userId,
      reason,
      points: POINTS_BY_REASON[reason],
      is_emergency: isEmergency,
      month: formatMonth(now, context.config.leaderboardTimeZone),
      created_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recalculatePoints(context, transaction, userId);
}

async function setReversed(
  context: AppContext,
  transaction: Database,
  itemId: string,
  isReversed: boolean,
): Promise<void> {
  const event = await transaction
    .updateTable('point_events')
    .set({ is_reversed: isReversed })
    .where('item_id', '=', itemId)
    .returning('user_id')
    .executeTakeFirst();
  if (!event) return;
  await lockUser(transaction, event.user_id);
  await recalculatePoints(context, transaction, event.user_id);
}

/** Does nothing for an item that earned no points. */
export function reversePoints(context: AppContext, transaction: Database, itemId: string) {
  return setReversed(context, transaction, itemId, true);
}

/** The points count again in the month in which they were earned. */
export function reinstatePoints(context: AppContext, transaction: Database, itemId: string) {
  return setReversed(context, transaction, itemId, false);
}

export async function getPointsSummary({ database }: AppContext, userId: string) {
  const [sums, badges] = await Promise.all([
    sumLedger(database, userId),
    listBadges(database, userId),
  ]);
  return {
    points: sums.points,
    help_count: sums.help_count,
    report_count: sums.report_count,
    badges: badges.map((badge) => badge.code),
    badge_progress: BADGE_RULES.map(({ code, counter, requiredCount }) => ({
      code,
      count: Math.min(sums[counter], requiredCount),
      required_count: requiredCount,
      earned_at: badges.find((badge) => badge.code === code)?.earned_at.toISOString() ?? null,
    })),
  };
}
