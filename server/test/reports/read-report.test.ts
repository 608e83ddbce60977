import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { blockUser } from '../support/blocks.js';
import { insertReports, postReport } from '../support/reports.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, viewer, volunteer;

beforeEach(async () => {
  owner = await createTestUser(server);
  viewer = await createTestUser(server);
  volunteer = await createTestUser(server, { first_name: 'Mateo' });
});

async function getReport(user, reportId) {
  return (await user.get(`/reports/${reportId}`).expect(200)).body;
}

function postClaim(reportId, method) {
  return volunteer.post('/claims').send({ report_id: reportId, method }).expect(201);
}

function postNote(reportId) {
  const note = { client_uuid: crypto.randomUUID(), body: 'Still there' };
  return volunteer.post(`/reports/${reportId}/notes`).send(note).expect(201);
}

describe('GET /reports/{id}', () => {
  it('includes the hotline', async () => {
    const { id } = await postReport(owner);

    expect((await getReport(viewer, id)).hotline.phone).toBe(
      server.context.config.defaultHotlinePhone,
    );
  });

  it('returns 404 for an unknown id', async () => {
    await viewer.get(`/reports/${crypto.randomUUID()}`).expect(404);
  });

  it('returns 404 to a viewer who blocked the owner', async () => {
    const { id } = await postReport(owner);
    await blockUser(viewer, owner);

    await viewer.get(`/reports/${id}`).expect(404);
  });

  it('names the helper and the expiry of a helped report', async () => {
    const { id } = await postReport(owner);
    await postClaim(id, 'photo_verified');

    expect(await getReport(viewer, id)).toMatchObject({
      status: 'helped',
      helper: { id: volunteer.id, first_name: 'Mateo' },
      expires_at: '2027-03-10T12:15:00.000Z',
    });
  });

  it('shows a helped report as closed after 15 minutes, to its owner and claimant only', async () => {
    const { id } = await postReport(owner);
    await postClaim(id, 'photo_verified');
    server.clock.advance(15 * MINUTE_MS);

    expect(await getReport(owner, id)).toMatchObject({ status: 'closed', expires_at: null });
    expect((await getReport(volunteer, id)).status).toBe('closed');
    await viewer.get(`/reports/${id}`).expect(404);
  });

  it('shows a report as closed after 14 idle days', async () => {
    const { id } = await postReport(owner);
    server.clock.advance(14 * DAY_MS);

    expect((await getReport(owner, id)).status).toBe('closed');
  });

  it('shows a hidden report to its owner only', async () => {
    const { id } = await postReport(owner);
    await postClaim(id, 'owner_request');
    await server.database
      .updateTable('reports')
      .set({ status: 'hidden', status_before_hidden: 'open', hidden_at: TEST_START_TIME })
      .execute();

    expect((await getReport(owner, id)).status).toBe('hidden');
    await volunteer.get(`/reports/${id}`).expect(404);
  });

  it('lists a claim for the owner and the claimant, but not for others', async () => {
    const { id } = await postReport(owner);
    await postClaim(id, 'owner_request');

    const reports = await Promise.all(
      [owner, volunteer, viewer].map((user) => getReport(user, id)),
    );

    expect(reports.map((report) => report.claims.length)).toEqual([1, 1, 0]);
  });

  it('sets is_following for the owner and note authors', async () => {
    const { id } = await postReport(owner);
    await postNote(id);

    const reports = await Promise.all(
      [owner, volunteer, viewer].map((user) => getReport(user, id)),
    );

    expect(reports.map((report) => report.is_following)).toEqual([true, true, false]);
  });

  it('lists a responder for 60 minutes', async () => {
    const { id } = await postReport(owner);
    await volunteer.put(`/reports/${id}/responders/me`).expect(200);

    server.clock.advance(HOUR_MS - 1);
    expect((await getReport(viewer, id)).responders).toEqual([
      { id: volunteer.id, first_name: 'Mateo' },
    ]);
    server.clock.advance(1);
    expect((await getReport(viewer, id)).responders).toEqual([]);
  });

  it("leaves out a blocked user's notes and announcement", async () => {
    const { id } = await postReport(owner);
    await postNote(id);
    await volunteer.put(`/reports/${id}/responders/me`).expect(200);
    await blockUser(viewer, volunteer);

    expect(await getReport(viewer, id)).toMatchObject({ note_count: 0, responders: [] });
    expect((await getReport(owner, id)).note_count).toBe(1);
  });

  it('leaves out a blocked helper', async () => {
    const { id } = await postReport(owner);
    await postClaim(id, 'photo_verified');
    await blockUser(viewer, volunteer);

    expect(await getReport(viewer, id)).toMatchObject({ status: 'helped', helper: null });
  });
});

describe('GET /me/reports', () => {
  it("lists only the caller's reports, newest first, finished ones included", async () => {
    const [withdrawnId] = await insertReports(server, owner, [
      { status: 'withdrawn', closed_at: TEST_START_TIME },
    ]);
    server.clock.advance(1);
    const [openId] = await insertReports(server, owner, [{}]);
    await insertReports(server, viewer, [{}]);

    const { body } = await owner.get('/me/reports').expect(200);

    expect(body.items.map((report) => report.id)).toEqual([openId, withdrawnId]);
    expect(body.next_cursor).toBeNull();
  });

  it('pages through reports with equal timestamps without a gap or a repeat', async () => {
    const ids = await insertReports(server, owner, Array(40).fill({}));

    const first = (await owner.get('/me/reports')).body;
    const second = (await owner.get('/me/reports').query({ cursor: first.next_cursor })).body;

    expect([...first.items, ...second.items].map((report) => report.id)).toEqual(
      ids.sort().reverse(),
    );
    expect(second.next_cursor).toBeNull();
  });

  it.each(['', 'not JSON', '{}', '[1,"not-a-uuid"]', `[1e300,"${crypto.randomUUID()}"]`])(
    'returns 400 for malformed cursor %#',
    async (content) => {
      const cursor = Buffer.from(content).toString('base64url');

      const response = await owner.get('/me/reports').query({ cursor }).expect(400);

      expect(response.body.errors).toHaveProperty('cursor');
    },
  );
});
