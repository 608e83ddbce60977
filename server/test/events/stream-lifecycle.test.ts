import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { publishAccountChange } from '../../src/events/publish.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const STREAM_PATH = `/reports/stream?bbox=${CITY_BBOX}`;

const server = await startTestServer();
let viewer, stream;

beforeEach(async () => {
  viewer = await createTestUser(server);
  stream = await openEventStream(server, viewer, STREAM_PATH);
});

function suspendViewer() {
  return server.database
    .updateTable('users')
    .set({ suspended: true })
    .where('id', '=', viewer.id)
    .execute();
}

function terminateListenConnection() {
  return sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'pawflare_event_bus'
  `.execute(server.database);
}

async function openStreams(count) {
  for (let index = 0; index < count; index++) await openEventStream(server, viewer, STREAM_PATH);
}

describe('an open stream', () => {
  it('forbids caching and transformation by proxies', () => {
    expect(stream.headers.get('content-type')).toContain('text/event-stream');
    expect(stream.headers.get('cache-control')).toBe('no-store, no-transform');
  });

  it('closes when the account is suspended', async () => {
    await suspendViewer();
    await publishAccountChange(server.database, viewer.id);

    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  it('closes when the account is deleted', async () => {
    await viewer.delete('/me').expect(204);

    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  it('closes when its session signs out', async () => {
    await viewer.post('/auth/logout').send({ refresh_token: viewer.refreshToken }).expect(204);

    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  it('resyncs and continues after the LISTEN connection is lost', async () => {
    await terminateListenConnection();
    await stream.waitForEvents(1);
    await postReport(viewer);

    expect(await stream.waitForEvents(2)).toMatchObject([
      { event: 'resync' },
      { event: 'pin_upserted' },
    ]);
  });

  it('closes after a reconnect when the suspension event was lost', async () => {
    await suspendViewer();
    await terminateListenConnection();

    await stream.closed;
    expect(stream.events).toEqual([]);
  });
});

describe('the stream limit', () => {
  it("returns 429 for a user's 11th stream, whatever its topic", async () => {
    await openStreams(9);

    const response = await viewer.get('/notifications/stream').expect(429);

    expect(response.headers).toHaveProperty('retry-after');
  });

  it("replaces the session's oldest stream once that is a minute old", async () => {
    await openStreams(9);
    server.clock.advance(MINUTE_MS);

    const newStream = await openEventStream(server, viewer, STREAM_PATH);

    expect(newStream.status).toBe(200);
    await stream.closed;
  });

  it("does not replace a stream of the user's other session", async () => {
    await openStreams(9);
    server.clock.advance(MINUTE_MS);
    const session = await createSession(server.context, server.database, viewer.id);
    const otherPhone = { createAccessToken: () => server.context.accessTokens.sign(session) };

    expect((await openEventStream(server, otherPhone, STREAM_PATH)).status).toBe(429);
  });

  it('applies per user', async () => {
    await openStreams(9);

    expect((await openEventStream(server, await createTestUser(server), STREAM_PATH)).status).toBe(
      200,
    );
  });

  it('no longer counts a stream that its client closed', async () => {
    await openStreams(9);
    const countLoggedStreams = () =>
      server.logLines.filter((line) => line.includes('streamMap')).length;
    const loggedCount = countLoggedStreams();
    stream.close();
    await vi.waitUntil(() => countLoggedStreams() > loggedCount, { timeout: 10_000 });

    expect((await openEventStream(server, viewer, STREAM_PATH)).status).toBe(200);
  });
});
