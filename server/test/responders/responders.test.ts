import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import {
  blockUser,
  createClaim,
  createReport,
  getPoints,
  getReport,
  listNotificationTypes,
} from '../support/actions.js';
import { openEventStream } from '../support/event-stream.js';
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

const putResponder = (user) => user.put(`/reports/${report.id}/responders/me`);
const deleteResponder = (user) => user.delete(`/reports/${report.id}/responders/me`);

async function listResponders(viewer) {
  return (await getReport(viewer, report)).responders;
}

test("shows the responder's first name, and no position, to other users", async () => {
  await putResponder(helper).expect(200);

  expect(await listResponders(otherUser)).toEqual([{ id: helper.id, first_name: 'Mateo' }]);
});

test('earns no points', async () => {
  await putResponder(helper).expect(200);

  expect(await getPoints(helper)).toBe(0);
});

test('notifies the reporter once across cancellation and expiry', async () => {
  await putResponder(helper).expect(200);
  await deleteResponder(helper).expect(204);
  await putResponder(helper).expect(200);
  server.clock.advance(HOUR_MS);
  await server.runPeriodicJobs();

  await putResponder(helper).expect(200);

  expect(await listNotificationTypes(owner)).toEqual(['responder_added']);
});

test.each([
  { elapsedMs: HOUR_MS - 1, responderCount: 1 },
  { elapsedMs: HOUR_MS, responderCount: 0 },
])(
  'lists $responderCount responders after $elapsedMs ms',
  async ({ elapsedMs, responderCount }) => {
    await putResponder(helper).expect(200);

    server.clock.advance(elapsedMs);

    expect(await listResponders(owner)).toHaveLength(responderCount);
  },
);

test('restarts the 60 minutes on a repeated request', async () => {
  await putResponder(helper).expect(200);
  server.clock.advance(50 * MINUTE_MS);
  await putResponder(helper).expect(200);

  server.clock.advance(50 * MINUTE_MS);

  expect(await listResponders(owner)).toHaveLength(1);
});

test("emits the arrival and the expiry on the report's stream", async () => {
  const stream = await openEventStream(server, owner, `/reports/${report.id}/stream`);
  await putResponder(helper).expect(200);
  await stream.waitForEvents(1);
  server.clock.advance(HOUR_MS);

  await server.runPeriodicJobs();

  expect((await stream.waitForEvents(2))[1].event).toBe('report_changed');
});

test('removes only the caller on cancellation', async () => {
  await putResponder(helper).expect(200);
  await putResponder(otherUser).expect(200);

  await deleteResponder(otherUser).expect(204);

  expect(await listResponders(owner)).toMatchObject([{ id: helper.id }]);
});

test('lists no earlier responder on a reopened report', async () => {
  await putResponder(helper).expect(200);
  await createClaim(helper, report, 'photo_verified');

  await owner.post(`/reports/${report.id}/reopen`).expect(200);

  expect(await listResponders(owner)).toEqual([]);
});

test('hides a blocked responder from the blocker', async () => {
  await putResponder(helper).expect(200);

  await blockUser(otherUser, helper);

  expect(await listResponders(otherUser)).toEqual([]);
});

test("returns 409 to the report's owner", async () => {
  expect((await putResponder(owner)).status).toBe(409);
});

test('returns 409 to a user whom the owner has blocked', async () => {
  await blockUser(owner, helper);

  expect((await putResponder(helper)).status).toBe(409);
});

test('returns 404 to a user who has blocked the owner', async () => {
  await blockUser(helper, owner);

  expect((await putResponder(helper)).status).toBe(404);
});

test('returns 409 when report status is helped', async () => {
  await createClaim(otherUser, report, 'photo_verified');

  expect((await putResponder(helper)).status).toBe(409);
});
