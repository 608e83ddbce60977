import { definePeriodicJob } from '../../jobs/job.js';

export const purgeExpiredCredentialsJob = definePeriodicJob({
  name: 'purge_expired_credentials',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database.deleteFrom('sessions').where('expires_at', '<=', now).execute();
    await database.deleteFrom('password_reset_codes').where('expires_at', '<=', now).execute();
  },
});
