import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { publishReportChanges } from '../../events/publish.js';
import { reinstatePoints, reversePoints } from '../points/points.service.js';
import {
  deriveReportClosedAt,
  deriveReportStatus,
  isReportOnMap,
} from '../visibility/visibility.js';
import { cancelHelpOffers } from './report-transitions.js';

/** Returns false when the report is gone or already hidden. */
export async function hideReport(
  context: AppContext,
  transaction: Database,
  reportId: string,
): Promise<boolean> {
  const now = context.clock.now();
  const report = await transaction
    .updateTable('reports')
    .set((eb) => ({
      status: 'hidden',
      hidden_at: now,
      status_before_hidden: deriveReportStatus(now),
      closed_at: eb.case().when(isReportOnMap(now)).then(null).else(deriveReportClosedAt()).end(),
    }))
    .where('id', '=', reportId)
    .where('status', '<>', 'hidden')
    .returning(['id', 'owner_id'])
    .executeTakeFirst();
  if (!report) return false;

  await cancelHelpOffers(context, transaction, report);
  await reversePoints(context, transaction, reportId);
  await publishReportChanges(context, transaction, [reportId]);
  return true;
}

/** Returns false when the report is gone or not hidden. An open report's idle timeout restarts. */
export async function restoreReport(
  context: AppContext,
  transaction: Database,
  reportId: string,
): Promise<boolean> {
  const report = await transaction
    .updateTable('reports')
    .set((eb) => ({
      status: eb.ref('status_before_hidden').$notNull(),
      status_before_hidden: null,
      hidden_at: null,
      last_activity_at: context.clock.now(),
    }))
    .where('id', '=', reportId)
    .where('status', '=', 'hidden')
    .returning('status')
    .executeTakeFirst();
  if (!report) return false;

  if (report.status !== 'withdrawn') await reinstatePoints(context, transaction, reportId);
  await publishReportChanges(context, transaction, [reportId]);
  return true;
}
