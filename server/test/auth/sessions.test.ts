import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { createAccessTokenCodec } from '../../src/modules/auth/access-token.js';
import { openEventStream } from '../support/event-stream.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

const getMe = (accessToken) => server.anonymous.get('/me').auth(accessToken, { type: 'bearer' });
const refresh = (token) => server.anonymous.post('/auth/refresh').send({ refresh_token: token });
const signOut = (token) => server.anonymous.post('/auth/logout').send({ refresh_token: token });

describe('access token', () => {
  test.each([
    [15 * MINUTE_MS - 1000, 200],
    [15 * MINUTE_MS, 401],
  ])('after %i ms gets %i', async (ageMs, status) => {
    const accessToken = (await createTestUser(server)).createAccessToken();

    server.clock.advance(ageMs);

    await getMe(accessToken).expect(status);
  });

  test('is refused when signed with another secret', async () => {
    const { id: userId, sessionId } = await createTestUser(server);

    const token = createAccessTokenCodec('another secret', server.clock).sign({
      userId,
      sessionId,
    });

    await getMe(token).expect(401);
  });

  test('is refused without a signature', async () => {
    const [, claims] = (await createTestUser(server)).createAccessToken().split('.');
    const header = Buffer.from('{"alg":"none"}').toString('base64url');

    await getMe(`${header}.${claims}.`).expect(401);
  });

  test('identifies its own user among concurrent requests', async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    const responses = await Promise.all(users.map((user) => user.get('/me')));

    expect(responses.map(({ body }) => body.id)).toEqual(users.map(({ id }) => id));
  });

  test('gets 403 on the next request after a suspension', async () => {
    const user = await createTestUser(server);
    await user.patch('/me').send({}).expect(200);

    await server.database.updateTable('users').set({ suspended: true }).execute();

    const response = await user.patch('/me').send({}).expect(403);
    expect(response.body.code).toBe('account_suspended');
  });
});

describe('refresh token', () => {
  test('yields a valid access token', async () => {
    const user = await createTestUser(server);

    const { body: session } = await refresh(user.refreshToken).expect(200);

    await getMe(session.access_token).expect(200);
  });

  test('stays valid when the response that rotated it is lost', async () => {
    const user = await createTestUser(server);
    await refresh(user.refreshToken).expect(200);

    await refresh(user.refreshToken).expect(200);
  });

  test('is refused once its successor has been used', async () => {
    const user = await createTestUser(server);
    const { body: session } = await refresh(user.refreshToken).expect(200);

    await refresh(session.refresh_token).expect(200);

    await refresh(user.refreshToken).expect(401);
  });

  test('yields one successor to concurrent requests', async () => {
    const { refreshToken } = await createTestUser(server);

    const [first, second] = await Promise.all([
      refresh(refreshToken).expect(200),
      refresh(refreshToken).expect(200),
    ]);

    expect(first.body.refresh_token).toBe(second.body.refresh_token);
  });

  test.each([
    [60 * DAY_MS - 1, 200],
    [60 * DAY_MS, 401],
  ])('after %i ms gets %i', async (ageMs, status) => {
    const user = await createTestUser(server);

    server.clock.advance(ageMs);

    await refresh(user.refreshToken).expect(status);
  });

  test('is purged once expired', async () => {
    await createTestUser(server);
    server.clock.advance(60 * DAY_MS);

    await server.runPeriodicJobs();

    expect(await server.database.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });
});

describe('sign-out', () => {
  test('revokes the refresh token', async () => {
    const user = await createTestUser(server);

    await signOut(user.refreshToken).expect(204);

    await refresh(user.refreshToken).expect(401);
  });

  test('revokes the access token', async () => {
    const user = await createTestUser(server);

    await signOut(user.refreshToken).expect(204);

    await user.get('/me').expect(401);
  });

  test("removes the session's device", async () => {
    const user = await createTestUser(server);
    const device = { push_token: 'token', lat: 1, lng: 2, alerts_on: true };
    await user.put(`/devices/${randomUUID()}`).send(device).expect(200);

    await signOut(user.refreshToken).expect(204);

    expect(await server.database.selectFrom('devices').selectAll().execute()).toEqual([]);
  });

  test("ends the session's streams", async () => {
    const user = await createTestUser(server);
    const stream = await openEventStream(server, user, '/notifications/stream');
    expect(stream.status).toBe(200);

    await signOut(user.refreshToken).expect(204);

    await stream.closed;
  });

  test('succeeds for an unknown token', async () => {
    await signOut('unknown').expect(204);
  });
});
