import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './database.generated.js';
import { createPreparedPool } from './prepared-pool.js';

const CONNECTION_TIMEOUT_MS = 5000;

/**
 * For short queries on cached or SSD storage. With the defaults, PostgreSQL scans whole tables to
 * save a few index lookups, and compiles PostGIS expressions for longer than it then runs them.
 */
export const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

/** The connection pool or an open transaction. */
export type Database = Kysely<DB>;

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options,
  });
  // An 'error' event without a listener ends the process. pg discards the broken connection
  // and rejects its queries, so the listeners have nothing left to do.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** `destroy()` on the result also ends the pool. */
export function createDatabase(urlOrPool: string | pg.Pool): Database {
  const pool = typeof urlOrPool === 'string' ? createPool(urlOrPool) : urlOrPool;
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool: createPreparedPool(pool) }) });
}
