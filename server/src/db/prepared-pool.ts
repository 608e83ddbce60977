import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds each connection's plan cache if a query's text varies, as with an IN list. */
export const MAX_PREPARED_STATEMENT_COUNT = 300;

/** Put before a read whose best plan depends on its parameters; it is then not prepared. */
export const PLAN_EACH_CALL = sql`/* unprepared */`;

const READ_STATEMENT = /^\s*(select|with)\b/i;
/** The SQLSTATE of "cached plan must not change result type". */
const FEATURE_NOT_SUPPORTED = '0A000';

/**
 * Sends Kysely's reads as named prepared statements. Each connection then parses and plans a
 * statement once, which for most reads takes longer than executing it.
 */
export function createPreparedPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  let statementCount = 0;

  function getStatementName(text: string): string | undefined {
    let name = namesByText.get(text);
    if (!name && statementCount < MAX_PREPARED_STATEMENT_COUNT && READ_STATEMENT.test(text)) {
      name = `statement_${statementCount++}`;
      namesByText.set(text, name);
    }
    return name;
  }

  async function runQuery(client: pg.PoolClient, text: string, values: unknown[]) {
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      // A migration changed the columns of a `SELECT *`. The next call prepares it again.
      if (error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED) {
        namesByText.delete(text);
      }
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => runQuery(client, text, values);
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
