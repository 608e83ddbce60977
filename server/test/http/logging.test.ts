import { expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';

const server = await startTestServer();

async function waitForLogEntries(count) {
  await vi.waitUntil(() => server.logLines.length >= count);
  return server.logLines.map((line) => JSON.parse(line));
}

test('logs the operation, status and problem code of a request', async () => {
  await server.anonymous.get('/me').expect(401);

  expect(await waitForLogEntries(1)).toMatchObject([
    { operation: 'getMe', status: 401, code: 'invalid_token' },
  ]);
});

test('logs no token, e-mail address, password, IP address or coordinate', async () => {
  const user = await createTestUser(server);

  await server.anonymous.post('/auth/login').send({ email: user.email, password: TEST_PASSWORD });
  await user.get('/places?lat=-34.90551&lng=-56.18513&radius=1000').expect(200);

  const log = JSON.stringify(await waitForLogEntries(2));
  const accessToken = user.createAccessToken();
  for (const value of [accessToken, user.email, TEST_PASSWORD, '127.0.0.1', '34.90551']) {
    expect(log).not.toContain(value);
  }
});

test('omits the row values that a database error quotes', async () => {
  const { email } = await createTestUser(server);
  const error = await createTestUser(server, { email }).catch((reason) => reason);
  expect(error.detail).toContain(email);
  const write = vi.fn();

  createLogger('error', { write }).error({ err: error }, 'query failed');

  expect(write).toHaveBeenCalledExactlyOnceWith(expect.not.stringContaining(email));
});
