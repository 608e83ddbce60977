import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import { definePeriodicJob } from './job.js';

/**
 * graphile-worker keeps a dead worker's locks for four hours. A live worker names its LISTEN
 * connection after its id, so a lock without such a connection belongs to a dead process. The
 * age limit covers a host that vanished without closing its connections.
 */
export async function releaseAbandonedJobs(database: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - interval '2 minutes'
       OR (locked_at < now() - interval '3 seconds'
           AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = locked_by))
    HAVING count(*) > 0
  `.execute(database);
}

export const purgeExhaustedJobsJob = definePeriodicJob({
  name: 'purge_exhausted_jobs',
  schedule: '*/10 * * * *',
  async run({ database }) {
    await sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
      ))
    `.execute(database);
  },
});
