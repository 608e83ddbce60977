import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrator.js';
import { StartupError } from '../src/startup-error.js';
import { loadDevelopmentDatabaseUrl } from './environment.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** A URL with an unused database name, on the development database's server. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  const databaseName = `pawflare_${purpose}_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevelopmentDatabaseUrl(), databaseName);
}

/** Runs one statement in the `postgres` database of the server that `databaseUrl` names. */
export async function runAdminQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}).\n` +
          'Start it, or set DATABASE_URL=postgres://user:password@host:5432/pawflare in server/.env.',
      );
    });
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string) {
  const name = getDatabaseName(databaseUrl);
  const existing = await runAdminQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (existing.rowCount) return;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template1';
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  ).catch((error: pg.DatabaseError) => {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      `Cannot create the database "${name}". As a superuser, run: ALTER ROLE <role> CREATEDB`,
    );
  });
}

/** Unlike `DROP DATABASE ... WITH (FORCE)`, this needs no right to end an autovacuum worker. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [getDatabaseName(databaseUrl)],
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await terminateConnections(databaseUrl);
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier}`);
}

/** Creates the database if it is missing, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl).catch((error: Error) => {
    if (!error.message.includes('postgis')) throw error;
    throw new StartupError(
      `PostGIS is not available (${error.message}).\n` +
        'Install it, then run "CREATE EXTENSION postgis" as a superuser in the database template1' +
        ` and, if it exists, in "${getDatabaseName(databaseUrl)}".`,
    );
  });
}
