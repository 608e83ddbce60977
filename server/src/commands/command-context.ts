import { createDatabase, type Database } from '../db/database.js';
import { findPendingMigrations } from '../db/migrator.js';

export interface CommandContext {
  environment: Record<string, string | undefined>;
  writeOutput: (text: string) => void;
  writeError: (text: string) => void;
}

/** Commands do not use parseConfig, because they need none of the server's other variables. */
export function getDatabaseUrl({ environment }: CommandContext): string {
  const databaseUrl = environment.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('DATABASE_URL is required, as postgres://user:password@host:5432/database');
  }
  return databaseUrl;
}

/** Runs `action` on the migrated database of DATABASE_URL, then closes the connection pool. */
export async function runWithDatabase(
  context: CommandContext,
  action: (database: Database) => Promise<void>,
): Promise<void> {
  const database = createDatabase(getDatabaseUrl(context));
  try {
    const pendingMigrations = await findPendingMigrations(database);
    if (pendingMigrations.length > 0) {
      throw new Error(`migration ${pendingMigrations[0]} is pending; run "migrate" first`);
    }
    await action(database);
  } finally {
    await database.destroy();
  }
}
