import { sql } from 'kysely';
import { addMilliseconds } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { ClaimMethod, ClaimState } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { POINTS_BY_REASON } from '../points/point-rules.js';
import { isNotBlockedBy } from '../visibility/visibility.js';
import { CLAIM_LIFETIME_MS, POINT_REASON_BY_METHOD } from './claim-rules.js';
import type { HelpClaim } from './claims.schemas.js';

export function isClaimOverdue(now: Date) {
  return sql<boolean>`(help_claims.state = 'pending'
    AND help_claims.created_at <= ${addMilliseconds(now, -CLAIM_LIFETIME_MS)})`;
}

/** `state` is `expired` as soon as a request is overdue, whether or not the job has run. */
function selectClaims(database: Database, now: Date) {
  return database
    .selectFrom('help_claims')
    .leftJoin('users', 'users.id', 'help_claims.helper_id')
    .select([
      'help_claims.id',
      'report_id',
      'helper_id',
      'first_name',
      'method',
      'help_claims.created_at',
      sql<ClaimState>`CASE WHEN ${isClaimOverdue(now)} THEN 'expired' ELSE state END`.as('state'),
    ]);
}

export type ClaimRow = NonNullable<Awaited<ReturnType<typeof findClaim>>>;

export function createClaimResponse(row: ClaimRow): HelpClaim {
  const { helper_id, first_name, state, created_at } = row;
  return {
    id: row.id,
    report_id: row.report_id,
    helper: helper_id && first_name ? { id: helper_id, first_name } : null,
    method: row.method,
    state,
    points: POINTS_BY_REASON[POINT_REASON_BY_METHOD[row.method]],
    created_at: created_at.toISOString(),
    expires_at:
      state === 'pending' ? addMilliseconds(created_at, CLAIM_LIFETIME_MS).toISOString() : null,
  };
}

/** A request whose helper has deleted their account has nobody to reward, so it is left out. */
function isClaimVisibleToOwner(ownerId: string) {
  return sql<boolean>`CASE WHEN helper_id IS NULL THEN state = 'approved'
    ELSE ${isNotBlockedBy(ownerId, 'help_claims.helper_id')} END`;
}

/** Finds a claim that `viewerId` made, or can see as the owner of its report. */
export function findClaim(database: Database, claimId: string, viewerId: string, now: Date) {
  return selectClaims(database, now)
    .innerJoin('reports', 'reports.id', 'help_claims.report_id')
    .where('help_claims.id', '=', claimId)
    .where((eb) =>
      eb.or([
        eb('helper_id', '=', viewerId),
        eb('reports.owner_id', '=', viewerId).and(isClaimVisibleToOwner(viewerId)),
      ]),
    )
    .executeTakeFirst();
}

export function findOwnClaim(database: Database, reportId: string, helperId: string, now: Date) {
  return selectClaims(database, now)
    .where('report_id', '=', reportId)
    .where('helper_id', '=', helperId)
    .executeTakeFirst();
}

/** The owner gets all claims, oldest first; anyone else gets their own. */
export async function listClaims(
  { database, clock }: AppContext,
  { reportId, viewerId, isOwner }: { reportId: string; viewerId: string; isOwner: boolean },
): Promise<HelpClaim[]> {
  const rows = await selectClaims(database, clock.now())
    .where('report_id', '=', reportId)
    .where((eb) => (isOwner ? isClaimVisibleToOwner(viewerId) : eb('helper_id', '=', viewerId)))
    .orderBy('help_claims.created_at')
    .orderBy('help_claims.id')
    .execute();
  return rows.map(createClaimResponse);
}

/** Stores the helper's claim as pending, in place of any earlier one, and returns its id. */
export async function upsertPendingClaim(
  transaction: Database,
  claim: { report_id: string; helper_id: string; method: ClaimMethod; created_at: Date },
): Promise<string> {
  const values = { ...claim, state: 'pending' } as const;
  const { id } = await transaction
    .insertInto('help_claims')
    .values(values)
    .onConflict((conflict) => conflict.columns(['report_id', 'helper_id']).doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function setClaimState(transaction: Database, claimId: string, state: ClaimState) {
  await transaction.updateTable('help_claims').set({ state }).where('id', '=', claimId).execute();
}

/** Returns the helpers of the cancelled claims. Overdue requests are left to expire. */
export async function cancelPendingClaims(
  transaction: Database,
  reportId: string,
  now: Date,
): Promise<string[]> {
  const claims = await transaction
    .updateTable('help_claims')
    .set({ state: 'cancelled' })
    .where('report_id', '=', reportId)
    .where('state', '=', 'pending')
    .where((eb) => eb.not(isClaimOverdue(now)))
    .returning('helper_id')
    .execute();
  return claims.flatMap((claim) => claim.helper_id ?? []);
}

export function rejectApprovedClaim(transaction: Database, reportId: string) {
  return transaction
    .updateTable('help_claims')
    .set({ state: 'rejected' })
    .where('report_id', '=', reportId)
    .where('state', '=', 'approved')
    .returning(['id', 'helper_id'])
    .executeTakeFirst();
}
