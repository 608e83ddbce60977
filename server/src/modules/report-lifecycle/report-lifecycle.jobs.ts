import { sql } from 'kysely';
import { addMilliseconds } from '../../clock.js';
import { publishReportChanges } from '../../events/publish.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { processInBatches } from '../../jobs/process-in-batches.js';
import {
  deriveReportClosedAt,
  HELPED_WINDOW_MS,
  REPORT_IDLE_TIMEOUT_MS,
} from '../visibility/visibility.js';

/** The stored statuses that `isReportOnMap` has outdated, in a form that uses partial indexes. */
function isReportDueToClose(now: Date) {
  return sql<boolean>`(
    status = 'helped' AND helped_at <= ${addMilliseconds(now, -HELPED_WINDOW_MS)}
    OR status = 'open' AND NOT is_emergency
      AND last_activity_at <= ${addMilliseconds(now, -REPORT_IDLE_TIMEOUT_MS)})`;
}

/** `closed_at` is the time at which a report was due, so downtime does not delay its deletion. */
export const closeReportsJob = definePeriodicJob({
  name: 'close_reports',
  schedule: '* * * * *',
  run: (context) =>
    processInBatches(
      context.database,
      (transaction) =>
        transaction
          .selectFrom('reports')
          .select('id')
          .where(isReportDueToClose(context.clock.now())),
      async (transaction, ids) => {
        await transaction
          .updateTable('reports')
          .set({ status: 'closed', closed_at: deriveReportClosedAt() })
          .where('id', 'in', ids)
          .execute();
        await publishReportChanges(context, transaction, ids);
      },
    ),
});
