import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { waitForBlockedQueries } from '../support/locks.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';

const server = await startTestServer({ environment: { TRUST_PROXY: '1' } });

const signIn = (email, password = TEST_PASSWORD, clientAddress = '203.0.113.1') =>
  server.anonymous
    .post('/auth/login')
    .set('X-Forwarded-For', clientAddress)
    .send({ email, password });

async function failSignIns(email, count, clientAddress = undefined) {
  for (let index = 0; index < count; index++) {
    await signIn(email, 'wrong password', clientAddress).expect(401);
  }
}

test('accepts the address in any case', async () => {
  const user = await createTestUser(server);

  const response = await signIn(user.email.toUpperCase()).expect(200);

  expect(response.body.user.id).toBe(user.id);
});

test('answers a wrong password and an unknown address alike', async () => {
  const user = await createTestUser(server);

  const wrongPassword = await signIn(user.email, 'wrong password').expect(401);
  const unknownAddress = await signIn('nobody@example.com').expect(401);

  expect(wrongPassword.body).toEqual(unknownAddress.body);
});

test('tells a suspended user that the account is suspended', async () => {
  const user = await createTestUser(server, { suspended: true });

  const response = await signIn(user.email).expect(200);

  expect(response.body.user.suspended).toBe(true);
});

test('returns 429 for the right password after ten failures', async () => {
  const user = await createTestUser(server);
  await failSignIns(user.email, 10);

  await signIn(user.email).expect(429).expect('Retry-After', '900');
});

test('lifts the limit after 15 minutes', async () => {
  const user = await createTestUser(server);
  await failSignIns(user.email, 10);

  server.clock.advance(15 * MINUTE_MS);

  await signIn(user.email).expect(200);
});

test('does not apply the limit to another IP address', async () => {
  const user = await createTestUser(server);
  await failSignIns(user.email, 10);

  await signIn(user.email, TEST_PASSWORD, '203.0.113.2').expect(200);
});

test('applies the limit to a whole IPv6 /64', async () => {
  const user = await createTestUser(server);
  await failSignIns(user.email, 10, '2001:db8::1');

  await signIn(user.email, TEST_PASSWORD, '2001:db8::2').expect(429);
});

test('clears the failure count on success', async () => {
  const user = await createTestUser(server);
  await failSignIns(user.email, 9);

  await signIn(user.email).expect(200);

  await signIn(user.email).expect(200);
});

test('accepts the address in decomposed Unicode form', async () => {
  await createTestUser(server, { email: 'jos\u00e9@example.com' });

  await signIn('jose\u0301@example.com').expect(200);
});

test('returns 401 when the password changes during the sign-in', async () => {
  const user = await createTestUser(server);
  const passwordChange = await server.database.startTransaction().execute();
  await passwordChange.updateTable('users').set({ password_hash: 'new hash' }).execute();
  const signInStatus = signIn(user.email).then((response) => response.status);
  await waitForBlockedQueries(server.database, 1);

  await passwordChange.commit().execute();

  expect(await signInStatus).toBe(401);
});
