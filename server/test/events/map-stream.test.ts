import { beforeEach, describe, expect, it } from 'vitest';
import { publishLostPetChanges, publishReportChanges } from '../../src/events/publish.js';
import { blockUser } from '../support/blocks.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, insertLostPets, insertReports, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const MAP_STREAM_PATH = `/reports/stream?bbox=${CITY_BBOX}`;

const server = await startTestServer();
let owner, viewer, stream;

beforeEach(async () => {
  owner = await createTestUser(server);
  viewer = await createTestUser(server);
  stream = await openEventStream(server, viewer, MAP_STREAM_PATH);
});

describe('GET /reports/stream', () => {
  it('sends a new report as the pin that GET /reports returns', async () => {
    await postReport(owner);

    const { pins } = (await viewer.get(`/reports?bbox=${CITY_BBOX}`)).body;
    expect(await stream.waitForEvents(1)).toEqual([{ event: 'pin_upserted', data: pins[0] }]);
  });

  it('sends the pin of a notice', async () => {
    const ids = await insertLostPets(server, owner, [{}]);
    await publishLostPetChanges(server.context, server.database, ids);

    expect(await stream.waitForEvents(1)).toMatchObject([
      { event: 'pin_upserted', data: { id: ids[0], kind: 'lost_pet' } },
    ]);
  });

  it('skips a report outside the bbox', async () => {
    await postReport(owner, { lat: 10 });
    const { id } = await postReport(owner);

    expect(await stream.waitForEvents(1)).toMatchObject([{ data: { id } }]);
  });

  it('follows a bbox across the antimeridian', async () => {
    const pacificStream = await openEventStream(
      server,
      viewer,
      '/reports/stream?bbox=179,-18,-179,-16',
    );
    await postReport(owner, { lat: -17, lng: 0 });
    const { id } = await postReport(owner, { lat: -17, lng: -179.5 });

    expect(await pacificStream.waitForEvents(1)).toMatchObject([{ data: { id } }]);
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const ids = await insertReports(server, owner, [{}]);
    const transaction = await server.database.startTransaction().execute();
    await publishReportChanges(server.context, transaction, ids);
    await transaction.rollback().execute();
    const { id } = await postReport(owner);

    expect(await stream.waitForEvents(1)).toMatchObject([{ data: { id } }]);
  });

  it('removes a pin that moves out of the bbox', async () => {
    const [id] = await insertReports(server, owner, [{}]);
    await owner.patch(`/reports/${id}`).send({ lat: 10 }).expect(200);

    expect(await stream.waitForEvents(1)).toEqual([
      { event: 'pin_removed', data: { id, kind: 'report' } },
    ]);
  });

  it('removes the pin of a withdrawn report', async () => {
    const [id] = await insertReports(server, owner, [{}]);
    await owner.post(`/reports/${id}/withdraw`).expect(200);

    expect(await stream.waitForEvents(1)).toEqual([
      { event: 'pin_removed', data: { id, kind: 'report' } },
    ]);
  });

  it('removes the pins of a deleted account', async () => {
    const [reportId] = await insertReports(server, owner, [{}]);
    const [noticeId] = await insertLostPets(server, owner, [{}]);
    await owner.delete('/me').expect(204);

    expect(await stream.waitForEvents(2)).toEqual([
      { event: 'pin_removed', data: { id: reportId, kind: 'report' } },
      { event: 'pin_removed', data: { id: noticeId, kind: 'lost_pet' } },
    ]);
  });

  it("resyncs after a block and then skips the blocked user's reports", async () => {
    await blockUser(viewer, owner);
    await stream.waitForEvents(1);
    await postReport(owner);
    const { id } = await postReport(viewer);

    expect(await stream.waitForEvents(2)).toMatchObject([{ event: 'resync' }, { data: { id } }]);
  });

  it("sends a user's reports again after an unblock", async () => {
    await blockUser(viewer, owner);
    await stream.waitForEvents(1);
    await viewer.delete(`/blocks/${owner.id}`).expect(204);
    await stream.waitForEvents(2);
    const { id } = await postReport(owner);

    expect((await stream.waitForEvents(3))[2]).toMatchObject({ data: { id } });
  });

  it('applies a block that existed before the stream opened', async () => {
    const blocker = await createTestUser(server);
    const block = { blocker_id: blocker.id, blocked_id: owner.id, created_at: server.clock.now() };
    await server.database.insertInto('blocks').values(block).execute();
    const blockerStream = await openEventStream(server, blocker, MAP_STREAM_PATH);
    await postReport(owner);
    const { id } = await postReport(viewer);

    expect(await blockerStream.waitForEvents(1)).toMatchObject([{ data: { id } }]);
  });
});

describe('GET /reports/{id}/stream', () => {
  it('sends report_changed for its own report only', async () => {
    const [id, otherId] = await insertReports(server, owner, [{}, {}]);
    const detailStream = await openEventStream(server, viewer, `/reports/${id}/stream`);
    await owner.patch(`/reports/${otherId}`).send({ need: 'adoption' }).expect(200);
    await owner.patch(`/reports/${id}`).send({ need: 'adoption' }).expect(200);
    await blockUser(viewer, owner);

    expect(await detailStream.waitForEvents(2)).toEqual([
      { event: 'report_changed', data: {} },
      { event: 'resync', data: {} },
    ]);
  });

  it('returns 404 for a report that the viewer cannot read', async () => {
    const [id] = await insertReports(server, owner, [
      { status: 'withdrawn', closed_at: server.clock.now() },
    ]);

    await viewer.get(`/reports/${id}/stream`).expect(404);
  });
});
