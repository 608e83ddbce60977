import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createDiskMediaStore } from '../src/gateways/disk-media-store.js';
import { getClientAddress } from '../src/http/client-address.js';
import { loadBundledData } from '../src/importers/bundled-data.js';
import { createLogger } from '../src/logger.js';
import { resetRateLimit } from '../src/modules/rate-limits/rate-limits.service.js';
import { installProcessHandlers, startServer, type RunningServer } from '../src/server.js';
import { exitWithError } from '../src/startup-error.js';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from './database-admin.js';
import { createControlRouter } from './e2e-routes.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { FakeClock } from './fakes/fake-clock.js';
import { FakeMailer } from './fakes/fake-mailer.js';
import { createPreviewApp } from './preview-app.js';

// The server of the end-to-end tests: a database and a media directory of its own, both removed
// on exit, and control routes under /test. It listens on loopback, on PORT or on a free port.
const databaseUrl = createTemporaryDatabaseUrl('e2e');
const mediaDirectory = await mkdtemp(join(tmpdir(), 'pawflare-e2e-'));
const logger = createLogger('error');

async function removeStorage(): Promise<void> {
  await rm(mediaDirectory, { recursive: true, force: true });
  await dropDatabase(databaseUrl);
}

async function startE2eServer(): Promise<RunningServer> {
  await prepareDatabase(databaseUrl);
  const clock = new FakeClock(systemClock);
  const mailer = new FakeMailer();
  const context = await createContext({
    config: parseConfig({
      ...DEVELOPMENT_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: process.env.PORT ?? '0',
    }),
    clock,
    logger,
    mediaStore: createDiskMediaStore(mediaDirectory),
    mailer,
  });
  await loadBundledData(context.database);

  const app = createPreviewApp();
  app.use('/test', createControlRouter(context, clock, mailer));
  // All test users sign up from one address.
  app.post('/auth/signup', async (request, _response, next) => {
    await resetRateLimit(context, 'sign_ups', getClientAddress(request));
    next();
  });
  // The app corrects its own clock by this header.
  app.use((_request, response, next) => {
    response.setHeader('Date', clock.now().toUTCString());
    next();
  });
  return startServer(context, app.use(createApp(context)));
}

try {
  const server = await startE2eServer();
  installProcessHandlers(logger, () => server.stop().finally(removeStorage));
  console.log(`API: http://localhost:${server.port}`);
} catch (error) {
  await removeStorage().finally(() => exitWithError(error));
}
