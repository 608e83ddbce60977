import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { notificationSchema } from '../../src/modules/notifications/notifications.schemas.js';
import { notifyUsers } from '../../src/modules/notifications/notify.js';
import { createNote } from '../support/actions.js';
import { blockUser } from '../support/blocks.js';
import { registerDevice } from '../support/devices.js';
import { insertReports } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
const { database } = server;
let actor, recipient, reportId;

beforeEach(async () => {
  actor = await createTestUser(server, { first_name: 'Mateo' });
  recipient = await createTestUser(server);
  [reportId] = await insertReports(server, actor, [{}]);
});

function notifyRecipient(overrides = {}) {
  const notification = {
    type: 'report_reopened',
    actorId: actor.id,
    recipientIds: [recipient.id],
    reportId,
  };
  return notifyUsers(server.context, database, { ...notification, ...overrides });
}

async function getInbox(user = recipient, query = {}) {
  return (await user.get('/notifications').query(query).expect(200)).body;
}

function hideReport() {
  const hidden = { status: 'hidden', status_before_hidden: 'open', hidden_at: TEST_START_TIME };
  return database.updateTable('reports').set(hidden).execute();
}

const EMPTY_INBOX = { items: [], next_cursor: null, unread_count: 0 };

describe('notifyUsers', () => {
  it('pushes to a device that has nearby alerts off', async () => {
    const token = await registerDevice(recipient, { alerts_on: false });
    await notifyRecipient({ type: 'claim_requested' });
    await server.runQueuedJobs();

    expect(server.pushGateway.sends).toMatchObject([
      { tokenList: [token], title: 'Mateo says they helped' },
    ]);
  });

  it('skips the actor', async () => {
    await notifyRecipient({ recipientIds: [actor.id] });

    expect(await getInbox(actor)).toEqual(EMPTY_INBOX);
  });

  it.each([
    ['has blocked the actor', () => blockUser(recipient, actor)],
    ['is blocked by the actor', () => blockUser(actor, recipient)],
  ])('skips a user who %s', async (_title, arrange) => {
    await arrange();
    await notifyRecipient();

    expect(await database.selectFrom('notifications').selectAll().execute()).toEqual([]);
  });

  it('skips a user whose account is being deleted instead of waiting', async () => {
    const deletion = await database.startTransaction().execute();
    await deletion.deleteFrom('users').where('id', '=', recipient.id).execute();

    await notifyRecipient();
    await deletion.rollback().execute();

    expect(await getInbox()).toEqual(EMPTY_INBOX);
  });

  it("does not push a third user's note to a follower who blocked the report's owner", async () => {
    await registerDevice(recipient);
    await createNote(recipient, { id: reportId });
    await blockUser(recipient, actor);

    await createNote(await createTestUser(server), { id: reportId });
    await server.runQueuedJobs();

    expect(server.pushGateway.sends).toEqual([]);
  });

  it('adds one row for a repeated recipient', async () => {
    await notifyRecipient({ recipientIds: [recipient.id, recipient.id] });

    expect((await getInbox()).items).toHaveLength(1);
  });
});

describe('GET /notifications', () => {
  it('lists notifications newest first with the unread count', async () => {
    await notifyRecipient({ type: 'claim_approved' });
    server.clock.advance(1);
    await notifyRecipient({ type: 'report_reopened' });

    const inbox = await getInbox();

    expect(inbox.items.map((item) => notificationSchema.strict().parse(item).type)).toEqual([
      'report_reopened',
      'claim_approved',
    ]);
    expect(inbox.unread_count).toBe(2);
  });

  it("does not list another user's notifications", async () => {
    await notifyRecipient();

    expect(await getInbox(await createTestUser(server))).toEqual(EMPTY_INBOX);
  });

  it('counts unread notifications on all pages', async () => {
    for (let count = 0; count < 25; count++) await notifyRecipient();

    const first = await getInbox();
    const second = await getInbox(recipient, { cursor: first.next_cursor });

    expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(25);
    expect([first.unread_count, second.unread_count]).toEqual([25, 25]);
  });

  it('counts unread notifications up to 100', async () => {
    await Promise.all(Array.from({ length: 101 }, () => notifyRecipient()));

    expect((await getInbox()).unread_count).toBe(100);
  });

  it.each([
    ['es-UY,en;q=0.5', 'Este animal todavía necesita ayuda'],
    ['tr', 'Bu hayvanın hâlâ yardıma ihtiyacı var'],
    ['de', 'This animal still needs help'],
  ])('follows Accept-Language %s', async (language, expectedTitle) => {
    await notifyRecipient();

    const response = await recipient.get('/notifications').set('Accept-Language', language);

    expect(response.body.items[0].title).toBe(expectedTitle);
  });

  it('marks an alert as stale once its report is no longer open', async () => {
    await notifyRecipient({ type: 'report_nearby' });
    expect((await getInbox()).items[0].is_stale).toBe(false);

    await actor.post(`/reports/${reportId}/withdraw`).expect(200);

    expect((await getInbox()).items[0].is_stale).toBe(true);
  });

  it("removes a withdrawn report's description from its alert", async () => {
    await notifyRecipient({ type: 'report_nearby' });
    expect((await getInbox()).items[0].body).not.toBe('');

    await actor.post(`/reports/${reportId}/withdraw`).expect(200);

    expect((await getInbox()).items[0].body).toBe('');
  });

  it('leaves out the notifications of a hidden report', async () => {
    await notifyRecipient();
    await hideReport();

    expect(await getInbox()).toEqual(EMPTY_INBOX);
  });

  it('leaves out the notification of a hidden note', async () => {
    const note = await database
      .insertInto('notes')
      .values({
        report_id: reportId,
        author_id: actor.id,
        body: 'Rude words',
        created_at: TEST_START_TIME,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notifyRecipient({ type: 'note_added', noteId: note.id });
    expect((await getInbox()).items[0].body).toBe('Rude words');

    await database
      .updateTable('notes')
      .set({ status: 'hidden', hidden_at: TEST_START_TIME })
      .execute();

    expect(await getInbox()).toEqual(EMPTY_INBOX);
  });

  it.each(['content_hidden', 'claim_cancelled'])(
    'keeps %s for a hidden report without quoting it',
    async (type) => {
      await hideReport();
      await notifyRecipient({ type, actorId: null });

      const { items } = await getInbox();

      expect(items).toMatchObject([{ type }]);
      expect(JSON.stringify(items)).not.toContain('Limping dog');
    },
  );

  it('leaves out earlier notifications from a user who is now blocked', async () => {
    await notifyRecipient();
    await blockUser(recipient, actor);

    expect(await getInbox()).toEqual(EMPTY_INBOX);
  });

  it('keeps a notification for 30 days', async () => {
    await notifyRecipient();

    server.clock.advance(30 * DAY_MS - 1);
    expect((await getInbox()).items).toHaveLength(1);
    server.clock.advance(1);
    expect(await getInbox()).toEqual(EMPTY_INBOX);
  });
});

describe('the purge job', () => {
  it('deletes only the notifications that are 30 days old', async () => {
    await database.updateTable('reports').set({ is_emergency: true }).execute();
    await notifyRecipient();
    server.clock.advance(1);
    await notifyRecipient();
    server.clock.advance(30 * DAY_MS - 1);

    await server.runPeriodicJobs();

    expect(await database.selectFrom('notifications').selectAll().execute()).toHaveLength(1);
  });
});

describe('POST /notifications/read', () => {
  beforeEach(async () => {
    await notifyRecipient();
    await notifyRecipient();
  });

  it('marks the given ids', async () => {
    const [{ id }] = (await getInbox()).items;
    await recipient
      .post('/notifications/read')
      .send({ ids: [id] })
      .expect(204);

    expect(await getInbox()).toMatchObject({
      items: [{ id, read_at: TEST_START_TIME.toISOString() }, { read_at: null }],
      unread_count: 1,
    });
  });

  it('marks the whole inbox without ids', async () => {
    await recipient.post('/notifications/read').expect(204);

    expect((await getInbox()).unread_count).toBe(0);
  });

  it("does not mark another user's notifications", async () => {
    const ids = (await getInbox()).items.map((item) => item.id);
    await actor.post('/notifications/read').send({ ids }).expect(204);

    expect((await getInbox()).unread_count).toBe(2);
  });
});
