import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's plan cache if a query's text varies, as with an IN list. */
export const MAX_PREPARED_STATEMENT_COUNT = 300;

/** Put before a read whose best plan depends on its parameters; it is then not prepared. */
export const PLAN_EACH_CALL = sql`/* unprepared */`;

/**
 * The right side of `column = …` for a list of ids. The subquery hides the list's length, from which
 * PostgreSQL would conclude that planning each call of a short list pays off.
 */
export function matchAnyId(ids: readonly string[]) {
  return sql<string>`ANY((SELECT ${ids}::uuid[])::uuid[])`;
}

const READ_STATEMENT = /^\s*(select|with)\b/i;

/**
 * Sends Kysely's reads as named prepared statements. Each connection then parses and plans a
 * statement once, which for most reads takes longer than executing it. A read must name a table's
 * columns: a prepared `SELECT *` fails after a migration adds one.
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
      return {
        // The other overload takes a cursor, for which the dialect is not configured.
        query: query as unknown as PostgresPoolClient['query'],
        release(shouldDestroy) {
          client.release(shouldDestroy);
        },
      };
    },
    end: () => pool.end(),
  };
}
