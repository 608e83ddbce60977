import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { bboxSchema } from '../../src/modules/map/bbox.js';
import { lostPetLayer, reportLayer } from '../../src/modules/map/map-layers.js';
import { selectMatches } from '../../src/modules/map/map.repository.js';
import { CITY_BBOX, insertLostPets, insertReports } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

it.each([reportLayer, lostPetLayer])('reads $kind pins from the index alone', async (layer) => {
  const user = await createTestUser(server);
  const distantItems = Array.from({ length: 1000 }, (_, index) => ({ lat: index / 100 }));
  await insertReports(server, user, distantItems);
  await insertLostPets(server, user, distantItems);
  await sql`VACUUM ANALYZE reports, lost_pets`.execute(server.database);
  const filter = { viewerId: user.id, now: TEST_START_TIME, bbox: bboxSchema.parse(CITY_BBOX) };

  const { rows } = await sql`EXPLAIN ${selectMatches(layer, filter)}`.execute(server.database);

  expect(rows.map((row) => row['QUERY PLAN']).join('\n')).toMatch(
    new RegExp(`Index Only Scan using ${layer.kind}s_pins.*\n *Index Cond`),
  );
});
