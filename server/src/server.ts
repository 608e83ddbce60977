import type { RequestListener } from 'node:http';
import { closeContext, type AppContext } from './context.js';
import { isDatabaseUnavailable } from './db/database-errors.js';
import { startHttpServer } from './http/http-server.js';
import { startJobWorker } from './jobs/worker.js';
import type { Logger } from './logger.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Starts the HTTP server and the job worker. `stop` also closes `context`. */
export async function startServer(
  context: AppContext,
  requestListener: RequestListener,
): Promise<RunningServer> {
  const httpServer = await startHttpServer(requestListener, context.config);
  const jobWorker = await startJobWorker(context);
  context.logger.info({ port: httpServer.port }, 'listening');
  return {
    port: httpServer.port,
    async stop() {
      context.streamHub.closeAll();
      await Promise.all([httpServer.close(), jobWorker.stop()]);
      await closeContext(context);
    },
  };
}

/** Calls `stop` and exits on SIGINT or SIGTERM, and keeps a database outage from ending the process. */
export function installProcessHandlers(logger: Logger, stop: () => Promise<void>): void {
  const exitAfterError = (error: unknown) => {
    logger.error({ err: error }, 'shutdown failed');
    process.exit(1);
  };
  let isStopping = false;
  const shutDown = (signal: NodeJS.Signals) => {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'shutting down');
    setTimeout(
      exitAfterError,
      SHUTDOWN_TIMEOUT_MS,
      new Error(`exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
    );
    stop().then(() => process.exit(0), exitAfterError);
  };
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);

  // graphile-worker does not await the query that records a job's result. If that query fails,
  // the job stays locked until jobs/queue-maintenance.ts releases it.
  process.on('unhandledRejection', (reason) => {
    if (!isDatabaseUnavailable(reason)) throw reason;
    logger.error({ err: reason }, 'background query failed');
  });
}
