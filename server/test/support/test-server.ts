import { mkdir, rm } from 'node:fs/promises';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { FakeClock } from '../../dev/fakes/fake-clock.js';
import { FakeMailer } from '../../dev/fakes/fake-mailer.js';
import { FakePushGateway } from '../../dev/fakes/fake-push-gateway.js';
import { resetData } from '../../dev/reset-data.js';
import { attemptQueuedJobs, runPeriodicJobs } from '../../dev/run-jobs.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { closeContext, createContext, type Dependencies } from '../../src/context.js';
import { createDiskMediaStore } from '../../src/gateways/disk-media-store.js';
import { startHttpServer } from '../../src/http/http-server.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDirectory, listFileNames } from './temporary-directory.js';
import { createTestDatabase } from './test-database.js';

/** The test clock stands still at this time until a test advances it. */
export const TEST_START_TIME = new Date('2027-03-10T12:00:00Z');

const PINO_ERROR_LEVEL_PREFIX = '{"level":50';

interface TestServerOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
  /** Defaults to true: each test starts without users, jobs or files, at TEST_START_TIME. */
  resetBeforeEach?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the app on a database of its own. Await it at the top level of a test file. */
export async function startTestServer(options: TestServerOptions = {}) {
  const mediaDirectory = await createTemporaryDirectory();
  const clock = new FakeClock({ now: () => TEST_START_TIME });
  const mailer = new FakeMailer();
  const pushGateway = new FakePushGateway();
  const logLines: string[] = [];
  const writeLogLine = (line: string) => {
    logLines.push(line);
    if (line.startsWith(PINO_ERROR_LEVEL_PREFIX)) console.error(line);
  };
  const context = await createContext({
    config: parseConfig({
      ...DEVELOPMENT_ENVIRONMENT,
      DATABASE_URL: await createTestDatabase(),
      MEDIA_DIRECTORY: mediaDirectory,
      ...options.environment,
    }),
    clock,
    logger: createLogger('info', { write: writeLogLine }),
    mediaStore: createDiskMediaStore(mediaDirectory),
    mailer,
    pushGateway,
    ...options.dependencies,
  });
  const httpServer = await startHttpServer(createApp(context), { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${httpServer.port}`;

  afterAll(async () => {
    context.streamHub.closeAll();
    await Promise.all([httpServer.close(), closeContext(context)]);
  });
  if (options.resetBeforeEach ?? true) {
    beforeEach(async () => {
      await resetData(context.database);
      await rm(mediaDirectory, { recursive: true, force: true });
      await mkdir(mediaDirectory);
      clock.reset();
      mailer.sentMails.length = 0;
      pushGateway.reset();
      logLines.length = 0;
    });
  }

  async function runQueuedJobs(): Promise<void> {
    const errors = await attemptQueuedJobs(context);
    if (errors.length > 0) throw errors[0];
  }

  return {
    context,
    database: context.database,
    clock,
    mailer,
    pushGateway,
    logLines,
    url,
    /** Sends requests without a token. */
    anonymous: supertest(url),
    listMediaFiles: () => listFileNames(mediaDirectory),
    /** Runs the queued jobs and throws the first error. */
    runQueuedJobs,
    /** Gives each queued job one attempt and returns the errors. */
    attemptQueuedJobs: () => attemptQueuedJobs(context),
    /** Runs every periodic job, then the jobs that they enqueued. */
    async runPeriodicJobs() {
      await runPeriodicJobs(context);
      await runQueuedJobs();
    },
  };
}
