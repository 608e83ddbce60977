import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, runOnce, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext } from '../src/context.js';
import { periodicJobs } from '../src/jobs/job-list.js';
import { createTaskList } from '../src/jobs/worker.js';

const LOCK_POLL_INTERVAL_MS = 5;

const silentLogger = new Logger(() => () => undefined);

async function countLockedJobs({ database }: AppContext): Promise<number> {
  const { rows } = await sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`.execute(
    database,
  );
  return rows.length;
}

/**
 * Gives each queued job one attempt without waiting for its retry delay, runs the jobs that those
 * enqueue, and returns the errors of the attempts that failed.
 */
export async function attemptQueuedJobs(context: AppContext): Promise<unknown[]> {
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at => now()
    )
  `.execute(context.database);

  const errors: unknown[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ error }) => errors.push(error));
  await runOnce({
    pgPool: context.pool,
    events,
    logger: silentLogger,
    noHandleSignals: true,
    taskList: createTaskList(context),
  });
  // runOnce resolves before the last job's result is stored.
  while ((await countLockedJobs(context)) > 0) await setTimeout(LOCK_POLL_INTERVAL_MS);
  return errors;
}

/** Runs every periodic job once, in list order, whatever its schedule. */
export async function runPeriodicJobs(context: AppContext): Promise<void> {
  for (const job of periodicJobs) await job.run(context);
}
