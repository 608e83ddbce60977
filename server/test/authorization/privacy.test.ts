import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCommunity,
  flagTarget,
  PRIVATE_DEVICE_POSITION,
  PRIVATE_SURNAME,
  type Community,
} from '../support/community.js';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';
import { OPERATIONS } from './operations.js';
import { prepareRequest } from './requests.js';

const server = await startTestServer({ dependencies: { pushGateway: undefined } });

function findPrivateValues(text: string, { owner, helper, moderator }: Community): string[] {
  return [
    owner.email,
    helper.email,
    moderator.email,
    PRIVATE_SURNAME,
    // Four decimals also match a rounded position.
    PRIVATE_DEVICE_POSITION.lat.toFixed(4),
    PRIVATE_DEVICE_POSITION.lng.toFixed(4),
  ].filter((value) => text.includes(value));
}

/** A moderator can obtain every response that a user can, and more. */
async function createViewer() {
  const viewer = await createTestUser(server, { role: 'moderator' });
  await registerDevice(viewer, { lost_pet_alerts_on: true });
  return viewer;
}

describe("another user's e-mail, surname and device position", () => {
  it("are detected in that user's own account", async () => {
    const community = await createCommunity(server);
    const { text } = await community.owner.get('/me');
    expect(findPrivateValues(text, community)).toEqual([community.owner.email, PRIVATE_SURNAME]);
  });

  it.each(OPERATIONS.filter((operation) => !operation.isStream))(
    'are absent from $method $path',
    async (operation) => {
      const viewer = await createViewer();
      const community = await createCommunity(server);
      await flagTarget(community.helper, 'user', community.owner.id).expect(201);
      await viewer.post('/blocks').send({ blocked_id: community.moderator.id }).expect(201);
      const sendRequest = await prepareRequest(server, operation, community, viewer);
      const { text } = await sendRequest(viewer.createAccessToken());
      expect(findPrivateValues(text, community)).toEqual([]);
    },
  );

  it("are absent from the owner's view of a claim", async () => {
    const community = await createCommunity(server);
    const { owner, report, claimId } = community;
    const approval = await owner.post(`/claims/${claimId}/approve`).expect(200);
    const detail = await owner.get(`/reports/${report.id}`).expect(200);
    const inbox = await owner.get('/notifications').expect(200);
    expect(findPrivateValues(approval.text + detail.text + inbox.text, community)).toEqual([]);
  });

  it.each(OPERATIONS.filter((operation) => operation.isStream))(
    'are absent from the events of $path',
    async ({ path }) => {
      const viewer = await createViewer();
      const community = await createCommunity(server);
      const { owner, helper, report, lostPetId } = community;
      const id = path.startsWith('/lostpets') ? lostPetId : report.id;
      const url = `${path.replace('{id}', id)}?bbox=${CITY_BBOX}`;
      const stream = await openEventStream(server, viewer, url);

      await postReport(owner);
      await helper
        .post(`/reports/${report.id}/notes`)
        .send({ client_uuid: randomUUID(), body: 'Almost there' })
        .expect(201);
      await owner.patch(`/lostpets/${lostPetId}`).send({ name: 'Michi' }).expect(200);
      await server.runQueuedJobs();
      // Events arrive in commit order, so the stream closes after all of them.
      await viewer.post('/auth/logout').send({ refresh_token: viewer.refreshToken }).expect(204);
      await stream.closed;

      expect(stream.events).not.toEqual([]);
      expect(findPrivateValues(JSON.stringify(stream.events), community)).toEqual([]);
    },
  );
});
