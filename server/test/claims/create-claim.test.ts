import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import { RATE_LIMITS } from '../../src/modules/rate-limits/rate-limits.service.js';
import { hideReport } from '../../src/modules/report-lifecycle/report-moderation.js';
import {
  blockUser,
  createClaim,
  createReport,
  getPoints,
  getReport,
  listNotificationTypes,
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

describe('photo_verified', () => {
  test('makes the report helped for 15 minutes', async () => {
    await createClaim(helper, report, 'photo_verified');

    expect(await getReport(otherUser, report)).toMatchObject({
      status: 'helped',
      helper: { id: helper.id, first_name: 'Mateo' },
      expires_at: '2027-03-10T12:15:00.000Z',
    });
  });

  test('earns 20 points', async () => {
    await createClaim(helper, report, 'photo_verified');

    expect(await getPoints(helper)).toBe(20);
  });

  test('counts towards the emergency badge on an emergency', async () => {
    await createClaim(helper, await createReport(owner, { is_emergency: true }), 'photo_verified');

    const { body } = await helper.get('/me');

    expect(body.badge_progress).toContainEqual(
      expect.objectContaining({ code: 'five_emergencies', count: 1 }),
    );
  });

  test('notifies the reporter', async () => {
    await createClaim(helper, report, 'photo_verified');

    expect(await listNotificationTypes(owner)).toEqual(['claim_verified']);
  });

  test('emits the helped pin on the map stream', async () => {
    const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

    await createClaim(helper, report, 'photo_verified');

    await expect
      .poll(() => stream.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ event: 'pin_upserted', data: { id: report.id, status: 'helped' } });
  });

  test("cancels another helper's request and tells them", async () => {
    await createClaim(otherUser, report, 'owner_request');

    await createClaim(helper, report, 'photo_verified');

    expect((await getReport(otherUser, report)).claims).toMatchObject([{ state: 'cancelled' }]);
    expect(await listNotificationTypes(otherUser)).toEqual(['claim_cancelled']);
  });

  test('has one winner and one award among 20 concurrent helpers', async () => {
    const helpers = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    const responses = await Promise.all(
      helpers.map((user) => postClaim(user, report, 'photo_verified')),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([
      201,
      ...Array(19).fill(409),
    ]);
    expect((await Promise.all(helpers.map(getPoints))).filter(Boolean)).toEqual([20]);
  });
});

describe('owner_request', () => {
  test('is pending for 48 hours', async () => {
    const claim = await createClaim(helper, report, 'owner_request');

    expect(claim).toMatchObject({ state: 'pending', expires_at: '2027-03-12T12:00:00.000Z' });
  });

  test('leaves the report open and earns nothing yet', async () => {
    await createClaim(helper, report, 'owner_request');

    expect((await getReport(owner, report)).status).toBe('open');
    expect(await getPoints(helper)).toBe(0);
  });

  test('notifies the reporter', async () => {
    await createClaim(helper, report, 'owner_request');

    expect(await listNotificationTypes(owner)).toEqual(['claim_requested']);
  });

  test('is visible to the owner and not to a third user', async () => {
    const claim = await createClaim(helper, report, 'owner_request');

    expect((await getReport(owner, report)).claims).toEqual([claim]);
    expect((await getReport(otherUser, report)).claims).toEqual([]);
  });

  test.each([
    { elapsedMs: 48 * HOUR_MS - 1, state: 'pending' },
    { elapsedMs: 48 * HOUR_MS, state: 'expired' },
  ])('is $state after $elapsedMs ms without any job', async ({ elapsedMs, state }) => {
    await createClaim(helper, report, 'owner_request');

    server.clock.advance(elapsedMs);

    expect((await getReport(owner, report)).claims).toMatchObject([{ state }]);
  });

  test('is stored as expired by the job', async () => {
    await createClaim(helper, report, 'owner_request');
    server.clock.advance(48 * HOUR_MS);

    await server.runPeriodicJobs();

    const claims = await server.database.selectFrom('help_claims').select('state').execute();
    expect(claims).toEqual([{ state: 'expired' }]);
  });
});

describe('a second claim', () => {
  test.each(['photo_verified', 'owner_request'])(
    'returns 200 and the same %s claim, without a second notification',
    async (method) => {
      const claim = await createClaim(helper, report, method);

      const response = await postClaim(helper, report, method);

      expect(response).toMatchObject({ status: 200, body: claim });
      expect(await listNotificationTypes(owner)).toHaveLength(1);
    },
  );

  test.each([
    { state: 'pending', elapsedMs: 0 },
    { state: 'expired', elapsedMs: 48 * HOUR_MS },
  ])('upgrades a $state request with a photo', async ({ elapsedMs }) => {
    const request = await createClaim(helper, report, 'owner_request');
    server.clock.advance(elapsedMs);

    const claim = await createClaim(helper, report, 'photo_verified');

    expect(claim).toMatchObject({ id: request.id, state: 'approved', points: 20 });
  });

  test('does not upgrade a rejected request', async () => {
    const request = await createClaim(helper, report, 'owner_request');
    await owner.post(`/claims/${request.id}/reject`).expect(200);

    const response = await postClaim(helper, report, 'photo_verified');

    expect(response).toMatchObject({ status: 409, body: { code: 'claim_not_allowed' } });
  });

  test('does not upgrade an approved request', async () => {
    const request = await createClaim(helper, report, 'owner_request');
    await owner.post(`/claims/${request.id}/approve`).expect(200);

    await postClaim(helper, report, 'photo_verified').expect(409);

    expect(await getPoints(helper)).toBe(15);
  });

  test('renews a cancelled request once the report is reopened', async () => {
    await createClaim(otherUser, report, 'owner_request');
    await createClaim(helper, report, 'photo_verified');
    await owner.post(`/reports/${report.id}/reopen`).expect(200);

    const claim = await createClaim(otherUser, report, 'owner_request');

    expect(claim.state).toBe('pending');
  });
});

describe.each(['photo_verified', 'owner_request'])('refusing %s', (method) => {
  test("returns claim_not_allowed to the report's owner", async () => {
    const response = await postClaim(owner, report, method);

    expect(response).toMatchObject({ status: 409, body: { code: 'claim_not_allowed' } });
  });

  test('returns claim_not_allowed to a user whom the owner has blocked', async () => {
    await blockUser(owner, helper);

    const response = await postClaim(helper, report, method);

    expect(response).toMatchObject({ status: 409, body: { code: 'claim_not_allowed' } });
  });

  test('returns invalid_state when report status is helped', async () => {
    await createClaim(otherUser, report, 'photo_verified');

    const response = await postClaim(helper, report, method);

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_state' } });
  });

  test('returns 404 when report status is withdrawn', async () => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await postClaim(helper, report, method)).status).toBe(404);
  });

  test('returns 404 when the report has closed after 14 idle days', async () => {
    server.clock.advance(14 * DAY_MS);

    expect((await postClaim(helper, report, method)).status).toBe(404);
  });

  test('returns 404 when report status is hidden', async () => {
    await runInTransaction(server, hideReport, report.id);

    expect((await postClaim(helper, report, method)).status).toBe(404);
  });
});

test('returns 429 past the hourly limit', async () => {
  for (let index = 0; index < RATE_LIMITS.claims.maxCount; index++) {
    await createClaim(helper, await createReport(otherUser), 'owner_request');
  }

  expect((await postClaim(helper, report, 'owner_request')).status).toBe(429);
});
