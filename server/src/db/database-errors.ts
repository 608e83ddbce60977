import pg from 'pg';

// Connection exception, rollback (deadlock), insufficient resources, operator intervention,
// a database that refuses connections, and a read-only standby.
const TRANSIENT_SQL_STATE = /^(08|40|53|57|55000|25006)/;
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): error is Error {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const isNetworkError = 'code' in error && NETWORK_ERROR_CODES.has(String(error.code));
  return isNetworkError || CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
