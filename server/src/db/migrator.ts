import { readdir } from 'node:fs/promises';
import { extname } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import { createDatabase, createPool, type Database } from './database.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
/** `.ts` in the source tree and `.js` in the build. */
const MODULE_EXTENSION = extname(import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith(MODULE_EXTENSION)) continue;
    const name = fileName.slice(0, -MODULE_EXTENSION.length);
    migrations[name] = (await import(new URL(fileName, MIGRATIONS_DIRECTORY).href)) as Migration;
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations } });
}

/** Applies the job queue's migrations, then ours, and returns the names of ours that ran. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const pool = createPool(databaseUrl);
  try {
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error, results = [] } = await createMigrator(createDatabase(pool)).migrateToLatest();
    if (error instanceof Error) throw error;
    if (error) throw new Error('migration failed', { cause: error });
    return results.map((result) => result.migrationName);
  } finally {
    await pool.end();
  }
}

export async function findPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}
