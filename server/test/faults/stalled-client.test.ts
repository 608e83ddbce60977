import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { publishEvents } from '../../src/events/events.js';
import { openEventStream } from '../support/event-stream.js';
import { createTestUser } from '../support/test-user.js';
import { createDeployment } from './deployment.js';

const EVENTS_PER_BATCH = 20;
/** 20 MB in all, several times what the kernel buffers for one connection. */
const BATCH_COUNT = 150;

const deployment = await createDeployment();
const server = await deployment.startProcess();

async function openStalledStream(user) {
  const request = get(`${server.url}/notifications/stream`, {
    headers: { Authorization: `Bearer ${user.createAccessToken()}` },
  });
  onTestFinished(() => void request.destroy());
  const [response] = await once(request, 'response');
  return response;
}

test('drops a client that stops reading, and keeps serving one that reads', async () => {
  const user = await createTestUser(server);
  const stalledResponse = await openStalledStream(user);
  const readingStream = await openEventStream(server, user, '/notifications/stream');
  const event = { type: 'push', userIds: [user.id], message: { body: 'x'.repeat(7000) } };

  for (let batchIndex = 1; batchIndex <= BATCH_COUNT; batchIndex++) {
    // PostgreSQL merges identical notifications of one transaction.
    const events = Array.from({ length: EVENTS_PER_BATCH }, (_, index) => ({ ...event, index }));
    await publishEvents(deployment.database, events);
    await readingStream.waitForEvents(batchIndex * EVENTS_PER_BATCH);
  }

  await expect(stalledResponse.toArray()).rejects.toMatchObject({ code: 'ECONNRESET' });
});
