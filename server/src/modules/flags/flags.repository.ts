import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.js';
import type {
  AbuseFlags,
  ModerationActions,
  ModerationCases,
} from '../../db/database.generated.js';

export function findCaseFlaggedBy(database: Database, flaggerId: string, targetId: string) {
  return database
    .selectFrom('abuse_flags')
    .innerJoin('moderation_cases', 'moderation_cases.id', 'abuse_flags.case_id')
    .select(['moderation_cases.id', 'moderation_cases.due_at', 'moderation_cases.state'])
    .where('abuse_flags.flagger_id', '=', flaggerId)
    .where('abuse_flags.target_id', '=', targetId)
    .executeTakeFirst();
}

/** Returns the target's open case, which is `newCase` only if there was none. */
export function upsertOpenCase(transaction: Database, newCase: Insertable<ModerationCases>) {
  return transaction
    .insertInto('moderation_cases')
    .values(newCase)
    .onConflict((conflict) =>
      // DO NOTHING would return no row for the existing case.
      conflict.column('target_id').where('state', '=', 'open').doUpdateSet({ state: 'open' }),
    )
    .returning(['id', 'due_at', 'state'])
    .executeTakeFirstOrThrow();
}

export async function insertFlag(database: Database, flag: Insertable<AbuseFlags>): Promise<void> {
  await database.insertInto('abuse_flags').values(flag).execute();
}

export function lockCase(transaction: Database, caseId: string) {
  return transaction
    .selectFrom('moderation_cases')
    .select(['id', 'target_type', 'target_id', 'author_id', 'state'])
    .where('id', '=', caseId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function markCaseResolved(
  database: Database,
  caseId: string,
  resolution: { state: 'actioned' | 'dismissed'; resolved_at: Date },
): Promise<void> {
  await database.updateTable('moderation_cases').set(resolution).where('id', '=', caseId).execute();
}

export async function insertAction(
  database: Database,
  action: Insertable<ModerationActions>,
): Promise<void> {
  await database.insertInto('moderation_actions').values(action).execute();
}

/** Returns false if the user was already in that state. */
export async function updateSuspension(database: Database, userId: string, suspended: boolean) {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ suspended })
    .where('id', '=', userId)
    .where('suspended', '<>', suspended)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function listModeratorIds(database: Database, excludedIds: readonly string[]) {
  const moderators = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'moderator')
    .where('id', 'not in', excludedIds)
    .execute();
  return moderators.map((moderator) => moderator.id);
}

/** Marks and returns the open cases due by `dueBy` that have had no reminder. */
export function claimCasesToRemind(transaction: Database, dueBy: Date, now: Date) {
  return transaction
    .updateTable('moderation_cases')
    .set({ reminded_at: now })
    .where('state', '=', 'open')
    .where('reminded_at', 'is', null)
    .where('due_at', '<=', dueBy)
    .returning(['id', 'author_id'])
    .execute();
}

export async function deleteResolvedCases(database: Database, resolvedBy: Date): Promise<void> {
  await database
    .deleteFrom('moderation_cases')
    .where('state', '<>', 'open')
    .where('resolved_at', '<=', resolvedBy)
    .execute();
}
