import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listNotificationTypes } from '../support/actions.js';
import { createCommunity, type Community } from '../support/community.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
let community: Community;

beforeEach(async () => {
  community = await createCommunity(server);
});

const postBlock = (blocker, blockedId) => blocker.post('/blocks').send({ blocked_id: blockedId });

describe('POST /blocks', () => {
  it('lists the blocked user by first name', async () => {
    const { owner, helper } = community;
    await postBlock(owner, helper.id).expect(201);
    const { body } = await owner.get('/blocks');
    expect(body.items).toEqual([
      { blocked_id: helper.id, first_name: 'Mateo', created_at: expect.any(String) },
    ]);
  });

  it('stores a repeated block once', async () => {
    const { owner, helper } = community;
    await postBlock(owner, helper.id).expect(201);
    await postBlock(owner, helper.id).expect(201);
    expect((await owner.get('/blocks')).body.items).toHaveLength(1);
  });

  it('does not show the block to the blocked user', async () => {
    const { owner, helper } = community;
    await postBlock(owner, helper.id).expect(201);
    expect((await helper.get('/blocks')).body.items).toEqual([]);
  });

  it('returns 400 for the caller', async () => {
    expect((await postBlock(community.owner, community.owner.id)).status).toBe(400);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await postBlock(community.owner, randomUUID())).status).toBe(404);
  });

  it("sends resync to the blocker's open map stream", async () => {
    const { owner, helper } = community;
    const stream = await openEventStream(server, helper, `/reports/stream?bbox=${CITY_BBOX}`);
    await postBlock(helper, owner.id).expect(201);
    expect(await stream.waitForEvents(1)).toEqual([{ event: 'resync', data: {} }]);
  });
});

describe('after the owner blocks the helper', () => {
  beforeEach(async () => {
    await postBlock(community.owner, community.helper.id).expect(201);
  });

  it("hides the helper's notes", async () => {
    const { body } = await community.owner.get(`/reports/${community.report.id}/notes`);
    expect(body.items).toEqual([]);
  });

  it("hides the helper's claim, note count and response from the report", async () => {
    const { body } = await community.owner.get(`/reports/${community.report.id}`);
    expect(body).toMatchObject({ claims: [], note_count: 0, responders: [] });
  });

  it("hides the helper's sightings", async () => {
    const { body } = await community.owner.get(`/sightings?lost_pet_id=${community.lostPetId}`);
    expect(body.items).toEqual([]);
  });

  it("hides the helper's notifications", async () => {
    expect(await listNotificationTypes(community.owner)).toEqual([]);
  });

  it('keeps the notes for other users', async () => {
    const { body } = await community.moderator.get(`/reports/${community.report.id}/notes`);
    expect(body.items).toHaveLength(1);
  });

  it('shows the notes again after DELETE /blocks', async () => {
    const { owner, helper, report } = community;
    await owner.delete(`/blocks/${helper.id}`).expect(204);
    expect((await owner.get(`/reports/${report.id}/notes`)).body.items).toHaveLength(1);
  });

  it('keeps the block when the blocked user calls DELETE /blocks', async () => {
    const { owner, helper } = community;
    await helper.delete(`/blocks/${helper.id}`).expect(204);
    expect((await owner.get('/blocks')).body.items).toHaveLength(1);
  });
});
