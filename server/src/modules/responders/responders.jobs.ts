import { publishReportChanges } from '../../events/publish.js';
import { definePeriodicJob } from '../../jobs/job.js';

/** Reads already omit expired responders. This job tells the screens that are open. */
export const expireRespondersJob = definePeriodicJob({
  name: 'expire_responders',
  schedule: '* * * * *',
  run: (context) =>
    context.database.transaction().execute(async (transaction) => {
      const responders = await transaction
        .updateTable('responders')
        .set({ expires_at: null })
        .where('expires_at', '<=', context.clock.now())
        .returning('report_id')
        .execute();
      const reportIds = responders.map((responder) => responder.report_id);
      await publishReportChanges(context, transaction, reportIds);
    }),
});
