import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { hideNote, restoreNote } from '../../src/modules/notes/note-moderation.js';
import { RATE_LIMITS } from '../../src/modules/rate-limits/rate-limits.service.js';
import {
  blockUser,
  createClaim,
  createNote,
  createReport,
  getPoints,
  listItemIds,
  listNotificationTypes,
  postNote,
  runInTransaction,
} from '../support/actions.js';
import { openEventStream } from '../support/event-stream.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, helper, otherUser, report;

beforeEach(async () => {
  owner = await createTestUser(server);
  helper = await createTestUser(server, { first_name: 'Mateo' });
  otherUser = await createTestUser(server);
  report = await createReport(owner);
});

const getNotesPath = () => `/reports/${report.id}/notes`;

describe('creating', () => {
  test("returns the note with its author's first name only", async () => {
    const note = await createNote(helper, report, { body: '  Geliyorum 🐈  ' });

    expect(note).toEqual({
      id: expect.any(String),
      report_id: report.id,
      author: { id: helper.id, first_name: 'Mateo' },
      body: 'Geliyorum 🐈',
      created_at: TEST_START_TIME.toISOString(),
    });
  });

  test.each([
    { length: 0, status: 400 },
    { length: 1, status: 201 },
    { length: 300, status: 201 },
    { length: 301, status: 400 },
  ])('returns $status for $length code points', async ({ length, status }) => {
    const response = await postNote(helper, report, { body: '🐕'.repeat(length) });

    expect(response.status).toBe(status);
  });

  test('stores, rewards and notifies concurrent replays once', async () => {
    const request = { client_uuid: randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => postNote(helper, report, request)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
    expect(await listItemIds(owner, getNotesPath())).toHaveLength(1);
    expect(await getPoints(helper)).toBe(1);
    expect(await listNotificationTypes(owner)).toEqual(['note_added']);
  });

  test('accepts a note while the report is helped', async () => {
    await createClaim(helper, report, 'photo_verified');

    expect((await postNote(otherUser, report)).status).toBe(201);
  });

  test('returns 409 when report status is withdrawn', async () => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await postNote(owner, report)).status).toBe(409);
  });

  test('returns 404 to a user who cannot read the report', async () => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await postNote(otherUser, report)).status).toBe(404);
  });

  test('returns 429 past the hourly limit', async () => {
    for (let index = 0; index < RATE_LIMITS.notes.maxCount; index++)
      await createNote(owner, report);

    expect((await postNote(owner, report)).status).toBe(429);
  });

  test("emits an event on the report's stream", async () => {
    const stream = await openEventStream(server, owner, `/reports/${report.id}/stream`);

    await createNote(helper, report);

    expect((await stream.waitForEvents(1))[0].event).toBe('report_changed');
  });
});

describe('listing', () => {
  test('pages through all notes, newest first', async () => {
    const expectedIds = [];
    for (let index = 0; index < 23; index++) {
      expectedIds.unshift((await createNote(helper, report)).id);
      server.clock.advance(1);
    }

    const { body: firstPage } = await owner.get(getNotesPath());
    const { body: lastPage } = await owner
      .get(getNotesPath())
      .query({ cursor: firstPage.next_cursor });

    expect([...firstPage.items, ...lastPage.items].map((note) => note.id)).toEqual(expectedIds);
    expect(lastPage.next_cursor).toBeNull();
  });

  test("hides a blocked user's notes from the blocker only", async () => {
    const note = await createNote(helper, report);

    await blockUser(otherUser, helper);

    expect(await listItemIds(otherUser, getNotesPath())).toEqual([]);
    expect(await listItemIds(owner, getNotesPath())).toEqual([note.id]);
  });

  test('returns 404 to a user who cannot read the report', async () => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await otherUser.get(getNotesPath())).status).toBe(404);
  });
});

describe('moderation', () => {
  test('hiding removes the note and its point', async () => {
    const note = await createNote(helper, report);

    await runInTransaction(server, hideNote, note.id);

    expect(await listItemIds(helper, getNotesPath())).toEqual([]);
    expect(await getPoints(helper)).toBe(0);
  });

  test('restoring returns the note and its point', async () => {
    const note = await createNote(helper, report);
    await runInTransaction(server, hideNote, note.id);

    await runInTransaction(server, restoreNote, note.id);

    expect(await listItemIds(owner, getNotesPath())).toEqual([note.id]);
    expect(await getPoints(helper)).toBe(1);
  });

  test("hiding emits an event on the report's stream", async () => {
    const note = await createNote(helper, report);
    const stream = await openEventStream(server, owner, `/reports/${report.id}/stream`);

    await runInTransaction(server, hideNote, note.id);

    expect((await stream.waitForEvents(1))[0].event).toBe('report_changed');
  });

  test('hiding twice returns false', async () => {
    const note = await createNote(helper, report);
    await runInTransaction(server, hideNote, note.id);

    expect(await runInTransaction(server, hideNote, note.id)).toBe(false);
  });
});
