import { beforeEach, expect, test } from 'vitest';
import {
  blockUser,
  createClaim,
  createNote,
  createReport,
  getReport,
  listNotificationTypes,
} from '../support/actions.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, helper, otherUser, report;

beforeEach(async () => {
  owner = await createTestUser(server);
  helper = await createTestUser(server, { first_name: 'Mateo' });
  otherUser = await createTestUser(server);
  report = await createReport(owner);
});

test('notifies an earlier note author', async () => {
  await createNote(helper, report);

  await createNote(otherUser, report);

  expect(await listNotificationTypes(helper)).toEqual(['note_added']);
});

test('notifies a claimant', async () => {
  await createClaim(helper, report, 'owner_request');

  await createNote(otherUser, report);

  expect(await listNotificationTypes(helper)).toEqual(['note_added']);
});

test('does not notify an author of their own note', async () => {
  await createNote(owner, report);

  expect(await listNotificationTypes(owner)).toEqual([]);
});

test('does not notify a user who does not follow the report', async () => {
  await createNote(helper, report);

  expect(await listNotificationTypes(otherUser)).toEqual([]);
});

test('does not notify a follower whom the author has blocked', async () => {
  await createNote(helper, report);
  await blockUser(otherUser, helper);

  await createNote(otherUser, report);

  expect(await listNotificationTypes(helper)).toEqual([]);
});

test('does not notify a follower who muted the report', async () => {
  await owner.put(`/reports/${report.id}/mute`).expect(204);

  await createNote(helper, report);

  expect(await listNotificationTypes(owner)).toEqual([]);
});

test('notifies a follower who unmuted the report', async () => {
  await owner.put(`/reports/${report.id}/mute`).expect(204);
  await owner.delete(`/reports/${report.id}/mute`).expect(204);

  await createNote(helper, report);

  expect(await listNotificationTypes(owner)).toEqual(['note_added']);
});

test('notifies an owner who muted the report of a claim', async () => {
  await owner.put(`/reports/${report.id}/mute`).expect(204);

  await createClaim(helper, report, 'owner_request');

  expect(await listNotificationTypes(owner)).toEqual(['claim_requested']);
});

test('keeps a mute when another user unmutes', async () => {
  await owner.put(`/reports/${report.id}/mute`).expect(204);

  await otherUser.delete(`/reports/${report.id}/mute`).expect(204);

  expect((await getReport(owner, report)).is_muted).toBe(true);
});

test.each(['put', 'delete'])(
  '%s mute returns 404 to a user who cannot read the report',
  async (method) => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await otherUser[method](`/reports/${report.id}/mute`)).status).toBe(404);
  },
);
