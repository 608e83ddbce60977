import { publishReportChanges } from '../../events/publish.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { processInBatches } from '../../jobs/process-in-batches.js';
import { isClaimOverdue } from './claims.repository.js';

export const expireClaimsJob = definePeriodicJob({
  name: 'expire_claims',
  schedule: '* * * * *',
  run: (context) =>
    processInBatches(
      context.database,
      (transaction) =>
        transaction
          .selectFrom('help_claims')
          .select('id')
          .where(isClaimOverdue(context.clock.now())),
      async (transaction, ids) => {
        const claims = await transaction
          .updateTable('help_claims')
          .set({ state: 'expired' })
          .where('id', 'in', ids)
          .returning('report_id')
          .execute();
        const reportIds = claims.map((claim) => claim.report_id);
        await publishReportChanges(context, transaction, reportIds);
      },
    ),
});
