import type pg from 'pg';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase, createPool, PLANNER_OPTIONS, type Database } from './db/database.js';
import { startEventBus, type EventBus } from './events/event-bus.js';
import { StreamHub } from './events/stream-hub.js';
import type { Mailer } from './gateways/mailer.js';
import type { MediaStore } from './gateways/media-store.js';
import type { PushGateway } from './gateways/push-gateway.js';
import { createStreamPushGateway } from './gateways/stream-push-gateway.js';
import type { Logger } from './logger.js';
import { createAccessTokenCodec, type AccessTokenCodec } from './modules/auth/access-token.js';
import { createSessionUserLoader, type SessionUserLoader } from './modules/auth/session-users.js';

const STATEMENT_TIMEOUT_MS = 30_000;

/** What an entry point chooses: real implementations in production, fakes in development. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mediaStore: MediaStore;
  /** `null` when the operator has not configured mail. */
  mailer: Mailer | null;
  /** Defaults to delivery over `/notifications/stream`. */
  pushGateway?: PushGateway;
}

export interface AppContext extends Dependencies {
  database: Database;
  /** The pool behind `database`, for named prepared statements, which Kysely cannot send. */
  pool: pg.Pool;
  accessTokens: AccessTokenCodec;
  loadSessionUser: SessionUserLoader;
  eventBus: EventBus;
  streamHub: StreamHub;
  pushGateway: PushGateway;
}

export async function createContext(dependencies: Dependencies): Promise<AppContext> {
  const { config, clock, logger } = dependencies;
  const pool = createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
  });
  const database = createDatabase(pool);
  const eventBus = await startEventBus({ databaseUrl: config.databaseUrl, logger });
  return {
    ...dependencies,
    database,
    pool,
    accessTokens: createAccessTokenCodec(config.jwtSecret, clock),
    loadSessionUser: createSessionUserLoader(pool),
    eventBus,
    streamHub: new StreamHub({ database, eventBus, clock, logger }),
    pushGateway: dependencies.pushGateway ?? createStreamPushGateway(database),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.eventBus.stop();
  await context.pool.end();
}
