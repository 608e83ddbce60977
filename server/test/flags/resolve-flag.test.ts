import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { listNotificationTypes } from '../support/actions.js';
import { createCommunity, flagTarget, getCreatedId, type Community } from '../support/community.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
let community: Community;

beforeEach(async () => {
  community = await createCommunity(server);
});

const resolveCase = (caseId, action) =>
  community.moderator.post(`/flags/${caseId}/resolve`).send({ action });
const undoAction = (caseId, action) =>
  community.moderator.post(`/flags/${caseId}/undo`).send({ action });
const flagReport = () => getCreatedId(flagTarget(community.helper, 'report', community.report.id));
const listResolvedCases = async () =>
  (await community.moderator.get('/flags?state=resolved')).body.items;

const isFound = async (request) => (await request).status === 200;
const hasItems = async (request) => (await request).body.items.length > 0;

describe.each([
  {
    type: 'report',
    select: (c) => ({ id: c.report.id, flagger: c.helper, author: c.owner }),
    isVisible: (c) => isFound(c.helper.get(`/reports/${c.report.id}`)),
  },
  {
    type: 'note',
    select: (c) => ({ id: c.noteId, flagger: c.owner, author: c.helper }),
    isVisible: (c) => hasItems(c.owner.get(`/reports/${c.report.id}/notes`)),
  },
  {
    type: 'lost_pet',
    select: (c) => ({ id: c.lostPetId, flagger: c.helper, author: c.owner }),
    isVisible: (c) => isFound(c.helper.get(`/lostpets/${c.lostPetId}`)),
  },
  {
    type: 'sighting',
    select: (c) => ({ id: c.sightingId, flagger: c.owner, author: c.helper }),
    isVisible: (c) => hasItems(c.owner.get(`/sightings?lost_pet_id=${c.lostPetId}`)),
  },
])('hiding a $type', ({ type, select, isVisible }) => {
  let caseId;

  beforeEach(async () => {
    const { flagger, id } = select(community);
    caseId = await getCreatedId(flagTarget(flagger, type, id));
    await resolveCase(caseId, 'hide').expect(200);
  });

  it('removes it for other users', async () => {
    expect(await isVisible(community)).toBe(false);
  });

  it('notifies the author', async () => {
    expect(await listNotificationTypes(select(community).author)).toContain('content_hidden');
  });

  it('is undone by restore', async () => {
    await undoAction(caseId, 'restore').expect(200);
    expect(await isVisible(community)).toBe(true);
  });
});

describe('POST /flags/{id}/resolve', () => {
  it('removes the pin of a hidden report from open streams', async () => {
    const caseId = await flagReport();
    const path = `/reports/stream?bbox=${CITY_BBOX}`;
    const stream = await openEventStream(server, community.helper, path);
    await resolveCase(caseId, 'hide').expect(200);
    expect(await stream.waitForEvents(1)).toMatchObject([
      { event: 'pin_removed', data: { id: community.report.id } },
    ]);
  });

  it('leaves dismissed content visible', async () => {
    const { body } = await resolveCase(await flagReport(), 'dismiss');
    expect(body).toMatchObject({ state: 'dismissed', target_status: 'visible' });
  });

  it("refuses the suspended author's next request", async () => {
    await resolveCase(await flagReport(), 'suspend').expect(200);
    expect((await community.owner.get('/me/reports')).body.code).toBe('account_suspended');
  });

  it("closes the suspended author's streams", async () => {
    const stream = await openEventStream(server, community.owner, '/notifications/stream');
    await resolveCase(await flagReport(), 'suspend').expect(200);
    await expect(stream.closed).resolves.toBeUndefined();
  });

  it('hides the flagged content on suspension', async () => {
    expect((await resolveCase(await flagReport(), 'suspend')).body.target_status).toBe('hidden');
  });

  it('lets only one of two concurrent resolutions succeed', async () => {
    const caseId = await flagReport();
    const responses = await Promise.all([
      resolveCase(caseId, 'hide'),
      resolveCase(caseId, 'dismiss'),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("returns 403 for a flag on the moderator's own account", async () => {
    const caseId = await getCreatedId(flagTarget(community.owner, 'user', community.moderator.id));
    expect((await resolveCase(caseId, 'dismiss')).status).toBe(403);
  });

  it('returns 409 for hide on a user', async () => {
    const caseId = await getCreatedId(flagTarget(community.owner, 'user', community.helper.id));
    expect((await resolveCase(caseId, 'hide')).status).toBe(409);
  });

  it.each([
    ['dismiss', 200],
    ['suspend', 200],
    ['hide', 409],
  ])('answers %s on a deleted target with %i', async (action, expectedStatus) => {
    const caseId = await flagReport();
    await community.owner.post(`/reports/${community.report.id}/withdraw`).expect(200);
    server.clock.advance(DAY_MS);
    await server.runPeriodicJobs();
    expect((await resolveCase(caseId, action)).status).toBe(expectedStatus);
  });
});

describe('resolved cases', () => {
  it('records who did what', async () => {
    const caseId = await flagReport();
    await resolveCase(caseId, 'suspend').expect(200);
    await undoAction(caseId, 'unsuspend').expect(200);
    expect((await listResolvedCases())[0].actions).toMatchObject([
      { action: 'suspend', moderator_name: 'Elena' },
      { action: 'unsuspend', moderator_name: 'Elena' },
    ]);
  });

  it('admits the author again after unsuspend', async () => {
    const caseId = await flagReport();
    await resolveCase(caseId, 'suspend').expect(200);
    await undoAction(caseId, 'unsuspend').expect(200);
    expect((await community.owner.get('/me/reports')).status).toBe(200);
  });

  it('returns 409 for restore on an open case', async () => {
    expect((await undoAction(await flagReport(), 'restore')).status).toBe(409);
  });

  it('returns 409 for unsuspend when the author is not suspended', async () => {
    const caseId = await flagReport();
    await resolveCase(caseId, 'hide').expect(200);
    expect((await undoAction(caseId, 'unsuspend')).status).toBe(409);
  });

  it.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('after %i ms keeps %i cases', async (elapsedMs, expectedCount) => {
    await resolveCase(await flagReport(), 'dismiss').expect(200);
    server.clock.advance(elapsedMs);
    await server.runPeriodicJobs();
    expect(await listResolvedCases()).toHaveLength(expectedCount);
  });
});
