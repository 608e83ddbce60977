import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { createPool } from '../db/database.js';
import { jobs, periodicJobs } from './job-list.js';
import { registerWorkerConnection, releaseAbandonedJobs } from './queue-maintenance.js';

const JOB_CONCURRENCY = 4;
const ABANDONED_JOB_CHECK_INTERVAL_MS = 5000;
const PERIODIC_JOB_PRIORITY = 10;

export interface JobWorker {
  stop(): Promise<void>;
}

export function createTaskList(context: AppContext): TaskList {
  return Object.fromEntries(
    [...jobs, ...periodicJobs].map((job) => [
      job.name,
      (payload: unknown) => job.run(context, payload),
    ]),
  );
}

/** Drops the library's metadata, which includes job payloads. */
function createQueueLogger({ logger }: AppContext): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

export async function startJobWorker(context: AppContext): Promise<JobWorker> {
  const logError = (error: unknown) => context.logger.error({ err: error }, 'job queue error');
  const pool = createPool(context.config.databaseUrl, { max: JOB_CONCURRENCY });
  const events: WorkerEvents = new EventEmitter();
  let isReconnect = false;
  events.on('pool:listen:success', ({ workerPool, client }) => {
    // 'drain' follows the library's LISTEN query.
    client.once('drain', () => {
      registerWorkerConnection(client, workerPool.id, { isReconnect }).catch(logError);
      isReconnect = true;
    });
  });

  const runner = await run({
    pgPool: pool,
    events,
    logger: createQueueLogger(context),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      periodicJobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { backfillPeriod: 0, maxAttempts: 1, priority: PERIODIC_JOB_PRIORITY },
      })),
    ),
  });
  const timer = setInterval(() => {
    releaseAbandonedJobs(context.database).catch(logError);
  }, ABANDONED_JOB_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await runner.stop();
      await pool.end();
    },
  };
}
