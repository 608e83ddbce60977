import type pg from 'pg';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase, createPool, type Database } from './db/database.js';
import type { Mailer } from './gateways/mailer.js';
import type { MediaStore } from './gateways/media-store.js';
import type { Logger } from './logger.js';
import { createAccessTokenCodec, type AccessTokenCodec } from './modules/auth/access-token.js';

const STATEMENT_TIMEOUT_MS = 30_000;

/** What an entry point chooses: real implementations in production, fakes in development. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mediaStore: MediaStore;
  /** `null` when the operator has not configured mail. */
  mailer: Mailer | null;
}

export interface AppContext extends Dependencies {
  database: Database;
  /** The pool behind `database`, for named prepared statements, which Kysely cannot send. */
  pool: pg.Pool;
  accessTokens: AccessTokenCodec;
}

export async function createContext(dependencies: Dependencies): Promise<AppContext> {
  const { config, clock } = dependencies;
  const pool = createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  const database = createDatabase(pool);
  const accessTokens = createAccessTokenCodec(config.jwtSecret, clock);
  return { ...dependencies, database, pool, accessTokens };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.pool.end();
}
