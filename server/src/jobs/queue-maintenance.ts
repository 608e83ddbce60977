import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from '../db/database.js';
import { definePeriodicJob } from './job.js';

/**
 * Names a worker's LISTEN connection after the worker. After a reconnect it also releases the
 * worker's jobs, because the results of those that ended during the outage were not stored.
 */
export async function registerWorkerConnection(
  client: pg.ClientBase,
  workerId: string,
  { isReconnect }: { isReconnect: boolean },
): Promise<void> {
  await client.query(`SELECT set_config('application_name', $1, false)`, [workerId]);
  if (isReconnect)
    await client.query('SELECT graphile_worker.force_unlock_workers($1)', [[workerId]]);
}

/**
 * graphile-worker keeps a dead worker's locks for four hours. A lock whose worker has no
 * registered connection belongs to a dead process. The age limit covers a host that vanished
 * without closing its connections.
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
