import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import { hideReport } from '../../src/modules/report-lifecycle/report-moderation.js';
import {
  createClaim,
  createReport,
  getReport,
  listNotificationTypes,
  listPinIds,
  runInTransaction,
  TEST_BBOX,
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

const postWithdrawal = (user) => user.post(`/reports/${report.id}/withdraw`);

test('returns the report as withdrawn', async () => {
  expect((await postWithdrawal(owner)).body).toMatchObject({ id: report.id, status: 'withdrawn' });
});

test('removes the pin', async () => {
  await postWithdrawal(owner).expect(200);

  expect(await listPinIds(otherUser, '/reports')).toEqual([]);
});

test('emits pin_removed on the map stream', async () => {
  const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

  await postWithdrawal(owner).expect(200);

  await expect
    .poll(() => stream.events.at(-1), { timeout: 10_000 })
    .toMatchObject({ event: 'pin_removed', data: { id: report.id } });
});

test("reverses the report's points and badge", async () => {
  await postWithdrawal(owner).expect(200);

  expect((await owner.get('/me')).body).toMatchObject({ points: 0, badges: [] });
});

test('cancels a pending request and tells its helper', async () => {
  await createClaim(helper, report, 'owner_request');

  await postWithdrawal(owner).expect(200);

  expect((await getReport(helper, report)).claims).toMatchObject([{ state: 'cancelled' }]);
  expect(await listNotificationTypes(helper)).toEqual(['claim_cancelled']);
});

test('leaves an overdue request expired', async () => {
  await createClaim(helper, report, 'owner_request');
  server.clock.advance(48 * HOUR_MS);

  await postWithdrawal(owner).expect(200);

  expect((await getReport(helper, report)).claims).toMatchObject([{ state: 'expired' }]);
});

test.each(['user', 'moderator'])('returns 403 to another account with role %s', async (role) => {
  expect((await postWithdrawal(await createTestUser(server, { role }))).status).toBe(403);
});

test.each([
  ['helped', () => createClaim(helper, report, 'photo_verified')],
  ['closed', () => server.clock.advance(14 * DAY_MS)],
  ['withdrawn', () => postWithdrawal(owner).expect(200)],
  ['hidden', () => runInTransaction(server, hideReport, report.id)],
])('returns 409 when report status is %s', async (_status, changeStatus) => {
  await changeStatus();

  expect((await postWithdrawal(owner)).status).toBe(409);
});
