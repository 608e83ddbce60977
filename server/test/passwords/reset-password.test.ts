import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

const NEW_PASSWORD = 'a new password';

const requestReset = ({ email }) => server.anonymous.post('/auth/password-reset').send({ email });
const confirmReset = ({ email }, code) =>
  server.anonymous
    .post('/auth/password-reset/confirm')
    .send({ email, code, new_password: NEW_PASSWORD });
const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(user) {
  await requestReset(user).expect(204);
  await server.runQueuedJobs();
  return server.mailer.sentMails.at(-1).text.match(/\d{6}/)[0];
}

test('sets the new password with the mailed code', async () => {
  const user = await createTestUser(server);

  await confirmReset(user, await receiveCode(user)).expect(200);

  const credentials = { email: user.email, password: NEW_PASSWORD };
  await server.anonymous.post('/auth/login').send(credentials).expect(200);
});

test('revokes the earlier sessions', async () => {
  const user = await createTestUser(server);

  await confirmReset(user, await receiveCode(user)).expect(200);

  await user.get('/me').expect(401);
});

test('writes the mail in the language of the request', async () => {
  const user = await createTestUser(server);

  await requestReset(user).set('Accept-Language', 'tr-TR').expect(204);
  await server.runQueuedJobs();

  expect(server.mailer.sentMails).toMatchObject([
    { to: user.email, subject: 'Pawflare şifre sıfırlama kodun' },
  ]);
});

test('returns 204 and sends nothing for an unknown address', async () => {
  await requestReset({ email: 'nobody@example.com' }).expect(204);
  await server.runQueuedJobs();

  expect(server.mailer.sentMails).toEqual([]);
});

test('answers a wrong code and an unknown address alike', async () => {
  const user = await createTestUser(server);
  const code = createWrongCode(await receiveCode(user));

  const wrongCode = await confirmReset(user, code).expect(400);
  const unknownAddress = await confirmReset({ email: 'nobody@example.com' }, code).expect(400);

  expect(wrongCode.body).toEqual(unknownAddress.body);
});

test.each([
  [15 * MINUTE_MS - 1, 200],
  [15 * MINUTE_MS, 400],
])('a code that is %i ms old gets %i', async (ageMs, status) => {
  const user = await createTestUser(server);
  const code = await receiveCode(user);

  server.clock.advance(ageMs);

  await confirmReset(user, code).expect(status);
});

test.each([
  [4, 200],
  [5, 400],
])('the right code after %i concurrent wrong ones gets %i', async (attemptCount, status) => {
  const user = await createTestUser(server);
  const code = await receiveCode(user);

  await Promise.all(
    Array.from({ length: attemptCount }, () => confirmReset(user, createWrongCode(code))),
  );

  await confirmReset(user, code).expect(status);
});

test('refuses a code that has been used', async () => {
  const user = await createTestUser(server);
  const code = await receiveCode(user);
  await confirmReset(user, code).expect(200);

  await confirmReset(user, code).expect(400);
});

test("refuses another user's code", async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

  await confirmReset(otherUser, await receiveCode(user)).expect(400);
});

test('returns 429 for the fourth code in an hour, also for an unknown address', async () => {
  const unknownUser = { email: 'nobody@example.com' };
  for (let index = 0; index < 3; index++) await requestReset(unknownUser).expect(204);

  await requestReset(unknownUser).expect(429);
});

test('returns 429 for the eleventh code in a day', async () => {
  const user = await createTestUser(server);
  for (let index = 0; index < 10; index++) {
    await requestReset(user).expect(204);
    server.clock.advance(HOUR_MS);
  }

  await requestReset(user).expect(429);
});
