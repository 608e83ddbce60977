import { definePeriodicJob } from '../../jobs/job.js';

export const purgeRateLimitsJob = definePeriodicJob({
  name: 'purge_rate_limits',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('rate_limits').where('expires_at', '<=', clock.now()).execute();
  },
});
