import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { CENTER, offsetNorth, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer({ dependencies: { pushGateway: undefined } });
let owner, volunteer, stream;

beforeEach(async () => {
  owner = await createTestUser(server);
  volunteer = await createTestUser(server);
  stream = await openEventStream(server, volunteer, '/notifications/stream');
});

describe('GET /notifications/stream', () => {
  it('delivers an alert with the content of its inbox row', async () => {
    await registerDevice(volunteer, offsetNorth(CENTER, 3000));
    await postReport(owner);
    await server.runQueuedJobs();

    const [{ event, data }] = await stream.waitForEvents(1);

    expect(event).toBe('notification');
    expect(Object.keys(data).sort()).toEqual([
      'body',
      'id',
      'subject_id',
      'subject_type',
      'title',
      'type',
    ]);
    expect((await volunteer.get('/notifications')).body.items).toMatchObject([data]);
  });

  it("does not deliver another user's alert", async () => {
    await registerDevice(await createTestUser(server));
    await registerDevice(volunteer, offsetNorth(CENTER, 7000));
    await postReport(owner);
    await server.runQueuedJobs();
    const { id } = await postReport(owner, offsetNorth(CENTER, 7000));
    await server.runQueuedJobs();

    expect(await stream.waitForEvents(1)).toMatchObject([{ data: { subject_id: id } }]);
  });

  it('fits a full batch with the longest JSON text into NOTIFY payloads', async () => {
    await sql`
      WITH new_users AS (
        INSERT INTO users (email, password_hash, first_name, last_name, created_at)
        SELECT index, '', 'A', 'B', ${server.clock.now()} FROM generate_series(1, 999) AS index
        RETURNING id, created_at)
      INSERT INTO devices (id, user_id, push_token, last_lat, last_lng, alerts_on, updated_at)
      SELECT id, id, id, ${CENTER.lat}, ${CENTER.lng}, true, created_at FROM new_users
    `.execute(server.database);
    await registerDevice(volunteer);
    // JSON escapes a control character as six bytes.
    await postReport(owner, { description: '\u0001'.repeat(500) });
    await server.runQueuedJobs();

    expect(await stream.waitForEvents(1)).toMatchObject([{ event: 'notification' }]);
  });
});
