import type { Test } from 'supertest';
import { createClaim, createLostPet, createNote, createSighting } from './actions.js';
import { registerDevice } from './devices.js';
import { postReport } from './reports.js';
import type { TestServer } from './test-server.js';
import { createTestUser, type TestUser } from './test-user.js';

/** Distinctive, so that a test can search responses for them. */
export const PRIVATE_SURNAME = 'Zugarramurdi';
export const PRIVATE_DEVICE_POSITION = { lat: -34.9012345, lng: -56.1654321 };

export async function getCreatedId(request: Test): Promise<string> {
  return (await request.expect(201)).body.id;
}

export function flagTarget(flagger: TestUser, targetType: string, targetId: string, fields = {}) {
  return flagger
    .post('/flags')
    .send({ target_type: targetType, target_id: targetId, reason: 'spam', ...fields });
}

export type Community = Awaited<ReturnType<typeof createCommunity>>;

/** An owner's report and notice, each with a helper's contributions, and a moderator. */
export async function createCommunity(server: TestServer) {
  const createMember = async (first_name: string, role: 'user' | 'moderator' = 'user') => {
    const user = await createTestUser(server, { first_name, last_name: PRIVATE_SURNAME, role });
    await registerDevice(user, PRIVATE_DEVICE_POSITION);
    return user;
  };
  const [owner, helper, moderator] = await Promise.all([
    createMember('Camila'),
    createMember('Mateo'),
    createMember('Elena', 'moderator'),
  ]);
  const report = await postReport(owner);
  const { id: noteId } = await createNote(helper, report, { body: 'Bringing a carrier' });
  const { id: claimId } = await createClaim(helper, report, 'owner_request');
  await helper.put(`/reports/${report.id}/responders/me`).expect(200);
  const lostPet = await createLostPet(owner);
  const { id: sightingId } = await createSighting(helper, lostPet);
  await server.runQueuedJobs();
  return { owner, helper, moderator, report, noteId, claimId, lostPetId: lostPet.id, sightingId };
}
