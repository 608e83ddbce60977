import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';

const DEFAULT_MAX_ATTEMPTS = 10;

/** A job runs again when its process dies before completing it, so `run` must be idempotent. */
export interface Job<TPayload = unknown> {
  name: string;
  /** The first run included. Attempt n + 1 follows e^n seconds after attempt n. */
  maxAttempts?: number;
  /** Jobs with the same name here run one at a time, which leaves the other workers free. */
  queueName?: string;
  run(context: AppContext, payload: TPayload): Promise<void>;
}

export interface PeriodicJob {
  name: string;
  /** Crontab expression, in UTC. One process runs each occurrence; a failed one is not retried. */
  schedule: string;
  run(context: AppContext): Promise<void>;
}

/** `TPayload` must survive JSON serialization. */
export function defineJob<TPayload extends object>(job: Job<TPayload>): Job<TPayload> {
  return job;
}

export function definePeriodicJob(job: PeriodicJob): PeriodicJob {
  return job;
}

/** With a transaction as `database`, the job exists only if that transaction commits. */
export async function enqueueJob<TPayload>(
  database: Database,
  job: Job<TPayload>,
  payload: NoInfer<TPayload>,
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${job.queueName ?? null}::text,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS}::integer
    )
  `.execute(database);
}
