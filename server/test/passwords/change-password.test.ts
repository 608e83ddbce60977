import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';

const server = await startTestServer();

const NEW_PASSWORD = 'a new password';

const changePassword = (user, currentPassword = TEST_PASSWORD) =>
  user.post('/me/password').send({ current_password: currentPassword, new_password: NEW_PASSWORD });
const signIn = ({ email }, password) =>
  server.anonymous.post('/auth/login').send({ email, password });

test('replaces the password', async () => {
  const user = await createTestUser(server);

  await changePassword(user).expect(204);

  await signIn(user, TEST_PASSWORD).expect(401);
  await signIn(user, NEW_PASSWORD).expect(200);
});

test("keeps the caller's session", async () => {
  const user = await createTestUser(server);

  await changePassword(user).expect(204);

  await user.get('/me').expect(200);
});

test('revokes the other sessions', async () => {
  const user = await createTestUser(server);
  const { body: otherSession } = await signIn(user, TEST_PASSWORD).expect(200);

  await changePassword(user).expect(204);

  await server.anonymous.get('/me').auth(otherSession.access_token, { type: 'bearer' }).expect(401);
  await server.anonymous.post('/auth/refresh').send(otherSession).expect(401);
});

test('returns 403 for a wrong current password', async () => {
  const response = await changePassword(await createTestUser(server), 'wrong').expect(403);

  expect(response.body.code).toBe('wrong_password');
});

test('returns 429 after ten attempts', async () => {
  const user = await createTestUser(server);
  for (let index = 0; index < 10; index++) await changePassword(user, 'wrong').expect(403);

  await changePassword(user).expect(429);
});
