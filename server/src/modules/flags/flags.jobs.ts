import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { notifyUsers } from '../notifications/notify.js';
import { claimCasesToRemind, deleteResolvedCases, listModeratorIds } from './flags.repository.js';

const REMINDER_LEAD_TIME_MS = 4 * HOUR_MS;
const RESOLVED_CASE_RETENTION_MS = 30 * DAY_MS;

export const remindModeratorsJob = definePeriodicJob({
  name: 'remind_moderators',
  schedule: '* * * * *',
  async run(context) {
    const now = context.clock.now();
    const dueBy = addMilliseconds(now, REMINDER_LEAD_TIME_MS);
    await context.database.transaction().execute(async (transaction) => {
      for (const dueCase of await claimCasesToRemind(transaction, dueBy, now)) {
        await notifyUsers(context, transaction, {
          type: 'flag_due',
          actorId: null,
          recipientIds: await listModeratorIds(transaction, [dueCase.author_id]),
          moderationCaseId: dueCase.id,
        });
      }
    });
  },
});

export const purgeResolvedCasesJob = definePeriodicJob({
  name: 'purge_resolved_cases',
  schedule: '20 * * * *',
  async run(context) {
    const resolvedBy = addMilliseconds(context.clock.now(), -RESOLVED_CASE_RETENTION_MS);
    await deleteResolvedCases(context.database, resolvedBy);
  },
});
