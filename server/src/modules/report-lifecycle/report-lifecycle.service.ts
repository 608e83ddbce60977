import type { AppContext } from '../../context.js';
import { publishReportChanges } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { rejectApprovedClaim } from '../claims/claims.repository.js';
import { notifyUsers } from '../notifications/notify.js';
import { reversePoints } from '../points/points.service.js';
import { listFollowerIds } from '../reports/reports.repository.js';
import { assertReportOwner, assertReportStatus } from './report-guards.js';
import { cancelHelpOffers, lockReport, updateReportRow } from './report-transitions.js';

export function withdrawReport(context: AppContext, userId: string, reportId: string) {
  return context.database.transaction().execute(async (transaction) => {
    const report = await lockReport(context, transaction, reportId, userId);
    assertReportOwner(report, userId);
    assertReportStatus(report, ['open']);

    await updateReportRow(transaction, reportId, {
      status: 'withdrawn',
      closed_at: context.clock.now(),
    });
    await cancelHelpOffers(context, transaction, report);
    await reversePoints(context, transaction, reportId);
    await publishReportChanges(context, transaction, [reportId]);
  });
}

export function reopenReport(context: AppContext, userId: string, reportId: string) {
  return context.database.transaction().execute(async (transaction) => {
    const report = await lockReport(context, transaction, reportId, userId);
    assertReportOwner(report, userId);
    assertReportStatus(report, ['helped', 'closed']);
    const claim = await rejectApprovedClaim(transaction, reportId);
    if (!claim) throw new ProblemError('invalid_state', 'the report closed without being helped');

    await updateReportRow(transaction, reportId, {
      status: 'open',
      helped_at: null,
      closed_at: null,
      last_activity_at: context.clock.now(),
    });
    await reversePoints(context, transaction, claim.id);
    // The helper loses points, so they are told even if they have muted the report.
    const recipientIds = new Set(await listFollowerIds(transaction, reportId));
    if (claim.helper_id) recipientIds.add(claim.helper_id);
    await notifyUsers(context, transaction, {
      type: 'report_reopened',
      actorId: userId,
      recipientIds: [...recipientIds],
      reportId,
    });
    await publishReportChanges(context, transaction, [reportId]);
  });
}
