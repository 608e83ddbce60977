import type { AppContext } from '../../context.js';
import type { ClaimMethod } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { publishReportChanges } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { notifyUsers } from '../notifications/notify.js';
import { awardPoints } from '../points/points.service.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { assertCanHelp, assertReportStatus } from '../report-lifecycle/report-guards.js';
import {
  lockReport,
  markReportHelped,
  recordReportActivity,
  type LockedReport,
} from '../report-lifecycle/report-transitions.js';
import { canReplaceClaim, POINT_REASON_BY_METHOD } from './claim-rules.js';
import {
  findClaim,
  findOwnClaim,
  setClaimState,
  createClaimResponse,
  upsertPendingClaim,
} from './claims.repository.js';
import type { CreateClaimRequest, HelpClaim } from './claims.schemas.js';

async function requireClaim(
  context: AppContext,
  transaction: Database,
  claimId: string,
  viewerId: string,
) {
  const claim = await findClaim(transaction, claimId, viewerId, context.clock.now());
  if (!claim) throw new ProblemError('not_found', `claim ${claimId} does not exist`);
  return claim;
}

async function acceptClaim(
  context: AppContext,
  transaction: Database,
  report: LockedReport,
  claim: { id: string; helperId: string; method: ClaimMethod },
): Promise<void> {
  await setClaimState(transaction, claim.id, 'approved');
  await markReportHelped(context, transaction, report);
  await awardPoints(context, transaction, {
    itemId: claim.id,
    userId: claim.helperId,
    reason: POINT_REASON_BY_METHOD[claim.method],
    isEmergency: report.is_emergency,
  });
}

/** `isNew` is false when the request repeats the helper's claim and changes nothing. */
export function createClaim(
  context: AppContext,
  helperId: string,
  { report_id: reportId, method }: CreateClaimRequest,
): Promise<{ claim: HelpClaim; isNew: boolean }> {
  return context.database.transaction().execute(async (transaction) => {
    const report = await lockReport(context, transaction, reportId, helperId);
    const now = context.clock.now();
    const existingClaim = await findOwnClaim(transaction, reportId, helperId, now);
    if (existingClaim && !(report.status === 'open' && canReplaceClaim(existingClaim, method))) {
      if (existingClaim.method === method) {
        return { claim: createClaimResponse(existingClaim), isNew: false };
      }
      assertReportStatus(report, ['open']);
      throw new ProblemError('claim_not_allowed', `the caller's claim is ${existingClaim.state}`);
    }
    await assertCanHelp(transaction, report, helperId);
    await consumeRateLimit(context, transaction, 'claims', helperId);

    const id = await upsertPendingClaim(transaction, {
      report_id: reportId,
      helper_id: helperId,
      method,
      created_at: now,
    });
    const isVerified = method === 'photo_verified';
    await recordReportActivity(context, transaction, reportId);
    if (isVerified) await acceptClaim(context, transaction, report, { id, helperId, method });
    await notifyUsers(context, transaction, {
      type: isVerified ? 'claim_verified' : 'claim_requested',
      actorId: helperId,
      recipientIds: [report.owner_id],
      reportId,
    });
    await publishReportChanges(context, transaction, [reportId]);
    const claim = await requireClaim(context, transaction, id, helperId);
    return { claim: createClaimResponse(claim), isNew: true };
  });
}

export function decideClaim(
  context: AppContext,
  ownerId: string,
  claimId: string,
  decision: 'approved' | 'rejected',
): Promise<HelpClaim> {
  return context.database.transaction().execute(async (transaction) => {
    const { report_id: reportId, helper_id } = await requireClaim(
      context,
      transaction,
      claimId,
      ownerId,
    );
    if (helper_id === ownerId) {
      throw new ProblemError('forbidden', "only the report's owner may decide a claim");
    }
    const report = await lockReport(context, transaction, reportId, ownerId);
    // The claim may have changed while this transaction waited for the report's lock.
    const claim = await requireClaim(context, transaction, claimId, ownerId);
    const { helper_id: helperId, method, state } = claim;
    if (state !== 'pending' || helperId === null) {
      throw new ProblemError('invalid_state', `claim state (${state}) must be pending`);
    }

    if (decision === 'approved') {
      await acceptClaim(context, transaction, report, { id: claimId, helperId, method });
    } else {
      await setClaimState(transaction, claimId, 'rejected');
    }
    await notifyUsers(context, transaction, {
      type: `claim_${decision}`,
      actorId: ownerId,
      recipientIds: [helperId],
      reportId,
    });
    await publishReportChanges(context, transaction, [reportId]);
    return createClaimResponse({ ...claim, state: decision });
  });
}
