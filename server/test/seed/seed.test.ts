import { expect, test } from 'vitest';
import { seedDemoData } from '../../dev/seed/seed.js';
import { TEST_LOGINS } from '../../dev/seed/test-logins.js';
import { createTestUser } from '../support/test-user.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ resetBeforeEach: false });
await seedDemoData(server.context);

function listReportIds() {
  return server.database.selectFrom('reports').select('id').orderBy('id').execute();
}

test.each(TEST_LOGINS)('signs in as $email', async ({ email, password }) => {
  const response = await server.anonymous.post('/auth/login').send({ email, password });

  expect(response.status).toBe(200);
});

test('ranks all 12 demo users this month', async () => {
  const viewer = await createTestUser(server);

  const response = await viewer.get('/leaderboard');

  expect(response.body.items).toHaveLength(12);
});

test('adds nothing when it runs again', async () => {
  const reportIds = await listReportIds();

  await seedDemoData(server.context);

  expect(await listReportIds()).toEqual(reportIds);
});
