import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/clock.js';
import {
  blockUser,
  createClaim,
  createReport,
  getPoints,
  getReport,
  listNotificationTypes,
} from '../support/actions.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, helper, otherUser, report, claim;

beforeEach(async () => {
  owner = await createTestUser(server);
  helper = await createTestUser(server);
  otherUser = await createTestUser(server);
  report = await createReport(owner);
  claim = await createClaim(helper, report, 'owner_request');
});

describe.each([
  { action: 'approve', state: 'approved', reportStatus: 'helped', points: 15 },
  { action: 'reject', state: 'rejected', reportStatus: 'open', points: 0 },
])('$action', ({ action, state, reportStatus, points }) => {
  const postDecision = (user) => user.post(`/claims/${claim.id}/${action}`);

  test(`returns the claim as ${state}`, async () => {
    const response = await postDecision(owner);

    expect(response.body).toEqual({ ...claim, state, expires_at: null });
  });

  test(`leaves the report ${reportStatus}`, async () => {
    await postDecision(owner).expect(200);

    expect((await getReport(owner, report)).status).toBe(reportStatus);
  });

  test(`gives the helper ${points} points`, async () => {
    await postDecision(owner).expect(200);

    expect(await getPoints(helper)).toBe(points);
  });

  test('notifies the helper', async () => {
    await postDecision(owner).expect(200);

    expect(await listNotificationTypes(helper)).toEqual([`claim_${state}`]);
  });

  test('returns 403 to the helper', async () => {
    expect((await postDecision(helper)).status).toBe(403);
  });

  test('returns 404 to a third user', async () => {
    expect((await postDecision(otherUser)).status).toBe(404);
  });

  test('returns 404 when the owner has blocked the helper', async () => {
    await blockUser(owner, helper);

    expect((await postDecision(owner)).status).toBe(404);
  });

  test('returns 404 when the helper has deleted their account', async () => {
    await helper.delete('/me').expect(204);

    expect((await postDecision(owner)).status).toBe(404);
  });

  test.each(['approve', 'reject'])('returns 409 after %s', async (earlierAction) => {
    await owner.post(`/claims/${claim.id}/${earlierAction}`).expect(200);

    expect((await postDecision(owner)).status).toBe(409);
  });

  test('returns 409 when the request has expired', async () => {
    server.clock.advance(48 * HOUR_MS);

    expect((await postDecision(owner)).status).toBe(409);
  });

  test('returns 409 when report status is withdrawn', async () => {
    await owner.post(`/reports/${report.id}/withdraw`).expect(200);

    expect((await postDecision(owner)).status).toBe(409);
  });
});

test('approves one of two requests that are approved concurrently', async () => {
  const claims = [claim, await createClaim(otherUser, report, 'owner_request')];

  await Promise.all(claims.map(({ id }) => owner.post(`/claims/${id}/approve`)));

  const states = (await getReport(owner, report)).claims.map(({ state }) => state);
  expect(states.sort()).toEqual(['approved', 'cancelled']);
});

test(
  'lets exactly one of a concurrent approval and withdrawal take effect',
  { repeats: 9 },
  async () => {
    const [approval, withdrawal] = await Promise.all([
      owner.post(`/claims/${claim.id}/approve`),
      owner.post(`/reports/${report.id}/withdraw`),
    ]);

    const { status, claims } = await getReport(owner, report);
    expect([
      { responses: [200, 409], status: 'helped', claimState: 'approved', points: [5, 15] },
      { responses: [409, 200], status: 'withdrawn', claimState: 'cancelled', points: [0, 0] },
    ]).toContainEqual({
      responses: [approval.status, withdrawal.status],
      status,
      claimState: claims[0].state,
      points: [await getPoints(owner), await getPoints(helper)],
    });
  },
);

test('keeps the report helped after the helper deletes their account', async () => {
  await owner.post(`/claims/${claim.id}/approve`).expect(200);

  await helper.delete('/me').expect(204);

  expect(await getReport(owner, report)).toMatchObject({
    status: 'helped',
    claims: [{ state: 'approved', helper: null }],
  });
});
