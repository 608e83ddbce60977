// Every write to a report, its claims or its responders holds the report's row lock, so
// concurrent transitions run one after another and each sees the status that the last one left.
import type { Updateable } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Reports } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { cancelPendingClaims } from '../claims/claims.repository.js';
import { notifyUsers } from '../notifications/notify.js';
import { requireReport } from '../reports/reports.repository.js';

export type LockedReport = Awaited<ReturnType<typeof lockReport>>;

/** Throws `not_found` unless `userId` may read the report. */
export function lockReport(
  context: AppContext,
  transaction: Database,
  reportId: string,
  userId: string,
) {
  return requireReport(transaction, reportId, userId, context.clock.now(), { lock: true });
}

export async function updateReportRow(
  transaction: Database,
  reportId: string,
  values: Updateable<Reports>,
): Promise<void> {
  await transaction.updateTable('reports').set(values).where('id', '=', reportId).execute();
}

/** Restarts the idle timeout. */
export function recordReportActivity(context: AppContext, transaction: Database, reportId: string) {
  return updateReportRow(transaction, reportId, { last_activity_at: context.clock.now() });
}

/** Cancels the pending claims and responders of a report that is no longer open. */
export async function cancelHelpOffers(
  context: AppContext,
  transaction: Database,
  report: { id: string; owner_id: string },
): Promise<void> {
  await transaction.deleteFrom('responders').where('report_id', '=', report.id).execute();
  await notifyUsers(context, transaction, {
    type: 'claim_cancelled',
    actorId: report.owner_id,
    recipientIds: await cancelPendingClaims(transaction, report.id, context.clock.now()),
    reportId: report.id,
  });
}

export async function markReportHelped(
  context: AppContext,
  transaction: Database,
  report: LockedReport,
): Promise<void> {
  await updateReportRow(transaction, report.id, {
    status: 'helped',
    helped_at: context.clock.now(),
  });
  await cancelHelpOffers(context, transaction, report);
}
