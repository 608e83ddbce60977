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

test('fills the inbox of the first login with unread notifications', async () => {
  const { email, password } = TEST_LOGINS[0];
  const { body: session } = await server.anonymous.post('/auth/login').send({ email, password });

  const response = await server.anonymous
    .get('/notifications')
    .auth(session.access_token, { type: 'bearer' });

  expect(response.body.unread_count).toBe(4);
});

test('queues three open moderation cases', async () => {
  const moderator = await createTestUser(server, { role: 'moderator' });

  expect((await moderator.get('/flags')).body.open_count).toBe(3);
});

test('adds nothing when it runs again', async () => {
  const reportIds = await listReportIds();

  await seedDemoData(server.context);

  expect(await listReportIds()).toEqual(reportIds);
});
