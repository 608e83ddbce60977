import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { hideReport, restoreReport } from '../../src/modules/report-lifecycle/report-moderation.js';
import {
  createClaim,
  createReport,
  getPoints,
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

const STATUS_CASES = [
  { status: 'open', points: 5, changeStatus: () => undefined },
  {
    status: 'helped',
    points: 5,
    changeStatus: () => createClaim(helper, report, 'photo_verified'),
  },
  { status: 'closed', points: 5, changeStatus: () => server.clock.advance(14 * DAY_MS) },
  {
    status: 'withdrawn',
    points: 0,
    changeStatus: () => owner.post(`/reports/${report.id}/withdraw`).expect(200),
  },
];

test.each(STATUS_CASES)(
  'hides a report that is $status and reverses its points',
  async ({ changeStatus }) => {
    await changeStatus();

    await runInTransaction(server, hideReport, report.id);

    expect((await getReport(owner, report)).status).toBe('hidden');
    expect(await getPoints(owner)).toBe(0);
  },
);

test.each(STATUS_CASES)(
  'restores a report to $status with $points points',
  async ({ status, points, changeStatus }) => {
    await changeStatus();
    await runInTransaction(server, hideReport, report.id);

    await runInTransaction(server, restoreReport, report.id);

    expect((await getReport(owner, report)).status).toBe(status);
    expect(await getPoints(owner)).toBe(points);
  },
);

test('cancels a pending request and tells its helper', async () => {
  await createClaim(helper, report, 'owner_request');

  await runInTransaction(server, hideReport, report.id);

  expect((await getReport(owner, report)).claims).toMatchObject([{ state: 'cancelled' }]);
  expect(await listNotificationTypes(helper)).toEqual(['claim_cancelled']);
});

test("keeps the helper's points", async () => {
  await createClaim(helper, report, 'photo_verified');

  await runInTransaction(server, hideReport, report.id);

  expect(await getPoints(helper)).toBe(20);
});

test('emits pin_removed on the map stream', async () => {
  const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

  await runInTransaction(server, hideReport, report.id);

  await expect
    .poll(() => stream.events.at(-1), { timeout: 10_000 })
    .toMatchObject({ event: 'pin_removed', data: { id: report.id } });
});

test('returns an open report to the map after 20 hidden days', async () => {
  await runInTransaction(server, hideReport, report.id);
  server.clock.advance(20 * DAY_MS);

  await runInTransaction(server, restoreReport, report.id);

  expect(await listPinIds(otherUser, '/reports')).toEqual([report.id]);
});

test('returns false for a report that is already hidden', async () => {
  await runInTransaction(server, hideReport, report.id);

  expect(await runInTransaction(server, hideReport, report.id)).toBe(false);
});

test('returns false when restoring a report that is not hidden', async () => {
  expect(await runInTransaction(server, restoreReport, report.id)).toBe(false);
});
