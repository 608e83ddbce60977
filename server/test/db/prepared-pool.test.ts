import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.js';
import { MAX_PREPARED_STATEMENT_COUNT, PLAN_EACH_CALL } from '../../src/db/prepared-pool.js';
import { createTestDatabase } from '../support/test-database.js';

const databaseUrl = await createTestDatabase();
let pool, database;

beforeEach(() => {
  pool = createPool(databaseUrl, { max: 1 });
  database = createDatabase(pool);
});

afterEach(() => pool.end());

async function countPreparedStatements() {
  return (await pool.query('SELECT FROM pg_prepared_statements')).rowCount;
}

describe('the prepared pool', () => {
  it('prepares a read once for different parameters', async () => {
    await sql`SELECT ${1}::integer AS value`.execute(database);
    const { rows } = await sql`SELECT ${2}::integer AS value`.execute(database);

    expect(rows).toEqual([{ value: 2 }]);
    expect(await countPreparedStatements()).toBe(1);
  });

  it('does not prepare a read that starts with PLAN_EACH_CALL', async () => {
    await sql`${PLAN_EACH_CALL} SELECT ${1}::integer`.execute(database);

    expect(await countPreparedStatements()).toBe(0);
  });

  it('runs reads unprepared past the statement limit', async () => {
    for (let index = 0; index <= MAX_PREPARED_STATEMENT_COUNT; index++) {
      await sql`SELECT ${sql.lit(index)}`.execute(database);
    }

    expect(await countPreparedStatements()).toBe(MAX_PREPARED_STATEMENT_COUNT);
  });
});
