import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import { listNotificationTypes } from '../support/actions.js';
import { createCommunity, flagTarget, getCreatedId, type Community } from '../support/community.js';
import { insertReports } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let community: Community;

beforeEach(async () => {
  community = await createCommunity(server);
});

const listQueue = async (query = '') => (await community.moderator.get(`/flags${query}`)).body;
const flagReport = (flagger = community.helper) =>
  flagTarget(flagger, 'report', community.report.id);
const countModeratorNotifications = async (type) =>
  (await listNotificationTypes(community.moderator)).filter((item) => item === type).length;

describe('POST /flags', () => {
  it.each([
    ['report', (c) => [c.helper, c.report.id], 'Limping dog by the bus stop'],
    ['note', (c) => [c.owner, c.noteId], 'Bringing a carrier'],
    ['lost_pet', (c) => [c.helper, c.lostPetId], 'Ask at the bakery'],
    ['sighting', (c) => [c.owner, c.sightingId], 'On the wall'],
    ['user', (c) => [c.owner, c.helper.id], 'Mateo'],
  ])('queues a %s with its text', async (targetType, selectTarget, expectedText) => {
    const [flagger, targetId] = selectTarget(community);
    await flagTarget(flagger, targetType, targetId).expect(201);
    expect((await listQueue()).items).toMatchObject([
      { target_id: targetId, target_text: expect.stringContaining(expectedText) },
    ]);
  });

  it('sets due_at 24 hours ahead', async () => {
    const { body } = await flagReport();
    expect(Date.parse(body.due_at) - TEST_START_TIME.getTime()).toBe(DAY_MS);
  });

  it('does not hide the target', async () => {
    await flagReport().expect(201);
    expect((await community.helper.get(`/reports/${community.report.id}`)).status).toBe(200);
  });

  it('stores concurrent flags of one user once', async () => {
    const responses = await Promise.all([flagReport(), flagReport(), flagReport()]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
  });

  it('returns is_reviewed for a repeated flag only after its case is resolved', async () => {
    const { body: receipt } = await flagReport();
    expect((await flagReport()).body.is_reviewed).toBe(false);

    await community.moderator
      .post(`/flags/${receipt.id}/resolve`)
      .send({ action: 'dismiss' })
      .expect(200);

    expect((await flagReport()).body.is_reviewed).toBe(true);
  });

  it('groups concurrent flags of several users in one case', async () => {
    const flaggers = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
    await Promise.all(flaggers.map((flagger) => flagReport(flagger).expect(201)));
    expect((await listQueue()).items.map((item) => item.flags.length)).toEqual([3]);
  });

  it("returns 403 for the caller's own content", async () => {
    expect((await flagReport(community.owner)).status).toBe(403);
  });

  it('returns 404 for an unknown target', async () => {
    expect((await flagTarget(community.helper, 'note', randomUUID())).status).toBe(404);
  });

  it('returns 404 for a sighting that the caller may not read', async () => {
    const thirdUser = await createTestUser(server);
    expect((await flagTarget(thirdUser, 'sighting', community.sightingId)).status).toBe(404);
  });

  it('returns 429 for the 61st flag in an hour', async () => {
    const reportIds = await insertReports(server, community.owner, Array(60).fill({}));
    for (const id of reportIds) await flagTarget(community.helper, 'report', id).expect(201);
    expect((await flagReport()).status).toBe(429);
  });
});

describe('GET /flags', () => {
  it('lists the oldest case first', async () => {
    const firstId = await getCreatedId(flagReport());
    server.clock.advance(HOUR_MS);
    const secondId = await getCreatedId(flagTarget(community.owner, 'note', community.noteId));
    expect((await listQueue()).items.map((item) => item.id)).toEqual([firstId, secondId]);
  });

  it('keeps the text as it was when flagged', async () => {
    const { owner, report } = community;
    await flagReport().expect(201);
    await owner.patch(`/reports/${report.id}`).send({ description: 'Harmless text' }).expect(200);
    expect((await listQueue()).items[0].target_text).toBe(report.description);
  });

  it("includes the target's photos", async () => {
    await flagReport().expect(201);
    expect((await listQueue()).items[0].photos).toEqual(community.report.photos);
  });

  it('does not name the flagger', async () => {
    await flagReport().expect(201);
    expect(JSON.stringify(await listQueue())).not.toMatch(`${community.helper.id}`);
  });

  it('keeps a flag after its flagger deletes the account', async () => {
    await flagReport().expect(201);
    await community.helper.delete('/me').expect(204);
    expect((await listQueue()).open_count).toBe(1);
  });

  it('drops a flag after its author deletes the account', async () => {
    await flagReport().expect(201);
    await community.owner.delete('/me').expect(204);
    expect((await listQueue()).open_count).toBe(0);
  });
});

describe('moderator notifications', () => {
  it('notifies once for several flags on one target', async () => {
    await flagReport().expect(201);
    await flagReport(await createTestUser(server)).expect(201);
    expect(await countModeratorNotifications('flag_created')).toBe(1);
  });

  it('sends no reminder earlier than 4 hours before the deadline', async () => {
    await flagReport().expect(201);
    server.clock.advance(20 * HOUR_MS - 1);
    await server.runPeriodicJobs();
    expect(await countModeratorNotifications('flag_due')).toBe(0);
  });

  it('sends one reminder 4 hours before the deadline', async () => {
    await flagReport().expect(201);
    server.clock.advance(20 * HOUR_MS);
    await server.runPeriodicJobs();
    await server.runPeriodicJobs();
    expect(await countModeratorNotifications('flag_due')).toBe(1);
  });
});
