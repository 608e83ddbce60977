import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { parseConfig } from './config.js';
import { createContext } from './context.js';
import { assertDatabaseReady } from './db/readiness.js';
import { createDiskMediaStore, prepareMediaDirectory } from './gateways/disk-media-store.js';
import { createS3MediaStore } from './gateways/s3-media-store.js';
import { createSmtpMailer } from './gateways/smtp-mailer.js';
import { createLogger } from './logger.js';
import { installProcessHandlers, startServer } from './server.js';
import { exitWithError } from './startup-error.js';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await assertDatabaseReady(config.databaseUrl);
  const { s3, mediaDirectory, smtpUrl, supportEmail } = config;
  if (!s3) await prepareMediaDirectory(mediaDirectory);
  const context = await createContext({
    config,
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mediaStore: s3 ? createS3MediaStore(s3) : createDiskMediaStore(mediaDirectory),
    mailer: smtpUrl && supportEmail ? createSmtpMailer(smtpUrl, supportEmail) : null,
  });
  const server = await startServer(context, createApp(context));
  installProcessHandlers(context.logger, () => server.stop());
}

main().catch(exitWithError);
