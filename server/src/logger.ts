import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps an allowlist of fields: a PostgreSQL error's `detail` quotes row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the key `err`, which is the only one that is filtered. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 500 }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
