import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's plan cache if a query's text varies, as with an IN list. */
export const MAX_PREPARED_STATEMENT_COUNT = 300;

const READ_STATEMENT = /^\s*(select|with)\b/i;

/**
 * Sends Kysely's reads as named prepared statements. Each connection then parses and plans a
 * statement once, which for most reads takes longer than executing it.
 */
export function createPreparedPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    let name = namesByText.get(text);
    if (!name && namesByText.size < MAX_PREPARED_STATEMENT_COUNT && READ_STATEMENT.test(text)) {
      name = `statement_${namesByText.size}`;
      namesByText.set(text, name);
    }
    return name;
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text), text, values });
      // The other overload of `query` takes a cursor, which this dialect is not configured for.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
