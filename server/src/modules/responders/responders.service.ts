import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { publishReportChanges } from '../../events/publish.js';
import { notifyUsers } from '../notifications/notify.js';
import { assertCanHelp } from '../report-lifecycle/report-guards.js';
import { lockReport } from '../report-lifecycle/report-transitions.js';

export const RESPONDER_LIFETIME_MS = 60 * MINUTE_MS;

/** Returns false when the user has never responded to the report. */
async function setResponderExpiry(
  transaction: Database,
  reportId: string,
  userId: string,
  expiresAt: Date | null,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('responders')
    .set({ expires_at: expiresAt })
    .where('report_id', '=', reportId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Repeating the call restarts the 60 minutes without notifying the reporter again. */
export function addResponder(context: AppContext, userId: string, reportId: string) {
  return context.database.transaction().execute(async (transaction) => {
    const report = await lockReport(context, transaction, reportId, userId);
    await assertCanHelp(transaction, report, userId);

    const expiresAt = addMilliseconds(context.clock.now(), RESPONDER_LIFETIME_MS);
    const hasRespondedBefore = await setResponderExpiry(transaction, reportId, userId, expiresAt);
    if (!hasRespondedBefore) {
      await transaction
        .insertInto('responders')
        .values({ report_id: reportId, user_id: userId, expires_at: expiresAt })
        .execute();
      await notifyUsers(context, transaction, {
        type: 'responder_added',
        actorId: userId,
        recipientIds: [report.owner_id],
        reportId,
      });
    }
    await publishReportChanges(context, transaction, [reportId]);
  });
}

export function removeResponder(context: AppContext, userId: string, reportId: string) {
  return context.database.transaction().execute(async (transaction) => {
    await lockReport(context, transaction, reportId, userId);
    const wasResponder = await setResponderExpiry(transaction, reportId, userId, null);
    if (wasResponder) await publishReportChanges(context, transaction, [reportId]);
  });
}
