import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { hideReport } from '../../src/modules/report-lifecycle/report-moderation.js';
import {
  blockUser,
  createClaim,
  createNote,
  createReport,
  getPoints,
  getReport,
  listNotificationTypes,
  listPinIds,
  postClaim,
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

const postReopening = (user) => user.post(`/reports/${report.id}/reopen`);

describe('a helped report', () => {
  beforeEach(async () => {
    await createClaim(helper, report, 'photo_verified');
  });

  test('becomes open, with its claim rejected', async () => {
    expect((await postReopening(owner)).body).toMatchObject({
      status: 'open',
      helper: null,
      helped_at: null,
      claims: [{ state: 'rejected' }],
    });
  });

  test('loses the helper their points', async () => {
    await postReopening(owner).expect(200);

    expect(await getPoints(helper)).toBe(0);
  });

  test('tells its followers', async () => {
    await createNote(otherUser, report);

    await postReopening(owner).expect(200);

    expect(await listNotificationTypes(otherUser)).toEqual(['report_reopened']);
  });

  test('tells a helper who has muted it', async () => {
    await helper.put(`/reports/${report.id}/mute`).expect(204);

    await postReopening(owner).expect(200);

    expect(await listNotificationTypes(helper)).toEqual(['report_reopened']);
  });

  test('does not tell a follower whom the owner has blocked', async () => {
    await createNote(otherUser, report);
    await blockUser(owner, otherUser);

    await postReopening(owner).expect(200);

    expect(await listNotificationTypes(otherUser)).toEqual([]);
  });

  test('emits the open pin on the map stream', async () => {
    const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

    await postReopening(owner).expect(200);

    await expect
      .poll(() => stream.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ event: 'pin_upserted', data: { status: 'open' } });
  });

  test('returns to the map and is not deleted when reopened after closing', async () => {
    server.clock.advance(23 * HOUR_MS);
    await server.runPeriodicJobs();

    await postReopening(owner).expect(200);
    server.clock.advance(2 * DAY_MS);
    await server.runPeriodicJobs();

    expect(await listPinIds(otherUser, '/reports')).toEqual([report.id]);
  });

  test('can be helped by another user', async () => {
    await postReopening(owner).expect(200);

    await createClaim(otherUser, report, 'photo_verified');

    expect((await getReport(owner, report)).helper.id).toBe(otherUser.id);
  });

  test('stays open when the rejected helper repeats their claim', async () => {
    await postReopening(owner).expect(200);

    const response = await postClaim(helper, report, 'photo_verified');

    expect(response.body.state).toBe('rejected');
    expect((await getReport(owner, report)).status).toBe('open');
  });

  test('can be reopened after the helper deletes their account', async () => {
    await helper.delete('/me').expect(204);

    expect((await postReopening(owner)).status).toBe(200);
  });

  test('returns 403 to the helper', async () => {
    expect((await postReopening(helper)).status).toBe(403);
  });

  test('returns 403 to a third user', async () => {
    expect((await postReopening(otherUser)).status).toBe(403);
  });

  test('returns 409 once hidden', async () => {
    await runInTransaction(server, hideReport, report.id);

    expect((await postReopening(owner)).status).toBe(409);
  });

  test('returns 404 once deleted', async () => {
    server.clock.advance(DAY_MS + 15 * MINUTE_MS);
    await server.runPeriodicJobs();

    expect((await postReopening(owner)).status).toBe(404);
  });
});

test.each([
  ['open', () => undefined],
  ['closed for idleness', () => server.clock.advance(14 * DAY_MS)],
  ['withdrawn', () => owner.post(`/reports/${report.id}/withdraw`).expect(200)],
])('returns 409 when the report is %s', async (_status, changeStatus) => {
  await changeStatus();

  expect((await postReopening(owner)).status).toBe(409);
});
