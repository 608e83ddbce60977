import { StartupError } from '../startup-error.js';
import { createDatabase } from './database.js';
import { findPendingMigrations } from './migrator.js';

/** Throws a `StartupError` when the database is unreachable or has a pending migration. */
export async function assertDatabaseReady(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  const pendingMigrations = await findPendingMigrations(database)
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot use DATABASE_URL: ${error.message || error.code}`);
    })
    .finally(() => database.destroy());
  if (pendingMigrations.length === 0) return;
  throw new StartupError(
    `Pending migrations: ${pendingMigrations.join(', ')}. Run "npm run cli -- migrate".`,
  );
}
