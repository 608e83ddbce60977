import { fileURLToPath } from 'node:url';
import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createDiskMediaStore } from '../src/gateways/disk-media-store.js';
import type { Mail } from '../src/gateways/mailer.js';
import { loadBundledData } from '../src/importers/bundled-data.js';
import { createLogger } from '../src/logger.js';
import { installProcessHandlers, startServer } from '../src/server.js';
import { exitWithError } from '../src/startup-error.js';
import { prepareDatabase } from './database-admin.js';
import { DEVELOPMENT_ENVIRONMENT, loadDevelopmentDatabaseUrl } from './environment.js';
import { FakeMailer } from './fakes/fake-mailer.js';
import { createPreviewApp } from './preview-app.js';
import { seedDemoData } from './seed/seed.js';
import { TEST_LOGINS } from './seed/test-logins.js';

function printMail({ to, subject, text }: Mail): void {
  console.log(`Mail to ${to}: ${subject}\n${text}`);
}

async function main(): Promise<void> {
  const databaseUrl = loadDevelopmentDatabaseUrl();
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    LOG_LEVEL: 'warn',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../media', import.meta.url)),
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  await prepareDatabase(databaseUrl);
  const context = await createContext({
    config,
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mediaStore: createDiskMediaStore(config.mediaDirectory),
    mailer: new FakeMailer(printMail),
  });
  await loadBundledData(context.database);
  await seedDemoData(context);

  const server = await startServer(context, createPreviewApp().use(createApp(context)));
  installProcessHandlers(context.logger, () => server.stop());
  console.log(`API: http://localhost:${server.port}\nTest logins:`);
  for (const { email, password, description } of TEST_LOGINS) {
    console.log(`  ${email} / ${password} (${description})`);
  }
}

main().catch(exitWithError);
