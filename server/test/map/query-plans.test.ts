import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { lostPetLayer, reportLayer } from '../../src/modules/map/map-layers.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';

const server = await startTestServer();

it.each([reportLayer, lostPetLayer])('reads $kind pins from the index alone', async (layer) => {
  const plan = await server.database.transaction().execute(async (transaction) => {
    await sql`SET LOCAL enable_seqscan = off`.execute(transaction);
    await sql`SET LOCAL enable_bitmapscan = off`.execute(transaction);
    return sql`
      EXPLAIN SELECT * FROM (${layer.selectRows(TEST_START_TIME)}) AS item
      WHERE is_on_map ORDER BY point(lng, lat) <-> point(0, 0) LIMIT 1
    `.execute(transaction);
  });

  expect(JSON.stringify(plan.rows)).toContain(`Index Only Scan using ${layer.kind}s_pins`);
});
