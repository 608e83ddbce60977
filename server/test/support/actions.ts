// What users do and see, through the API. Each `post` function returns the pending request, and
// each `create` function asserts success and returns the response body.
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import type { ClaimMethod } from '../../src/db/database.generated.js';
import type { Database } from '../../src/db/database.js';
import type { HelpClaim } from '../../src/modules/claims/claims.schemas.js';
import type { LostPet } from '../../src/modules/lost-pets/lost-pets.schemas.js';
import type { Note } from '../../src/modules/notes/notes.schemas.js';
import type { Notification } from '../../src/modules/notifications/notifications.schemas.js';
import type { Report } from '../../src/modules/reports/reports.schemas.js';
import type { Sighting } from '../../src/modules/sightings/sightings.schemas.js';
import { uploadPhoto } from './photos.js';
import { postReport } from './reports.js';
import type { TestUser } from './test-user.js';

export { blockUser } from './blocks.js';

export const TEST_POSITION = { lat: -34.906, lng: -56.176 };
export const TEST_BBOX = '-56.2,-34.92,-56.15,-34.89';

interface Item {
  id: string;
}

export function createReport(owner: TestUser, overrides: object = {}): Promise<Report> {
  return postReport(owner, {
    description: 'Limping cat by the bakery',
    ...TEST_POSITION,
    ...overrides,
  });
}

export async function getReport(viewer: TestUser, report: Item): Promise<Report> {
  return (await viewer.get(`/reports/${report.id}`).expect(200)).body as Report;
}

export function postNote(author: TestUser, report: Item, overrides: object = {}) {
  return author
    .post(`/reports/${report.id}/notes`)
    .send({ client_uuid: randomUUID(), body: 'Still there', ...overrides });
}

export async function createNote(author: TestUser, report: Item, overrides: object = {}) {
  return (await postNote(author, report, overrides).expect(201)).body as Note;
}

export function postClaim(helper: TestUser, report: Item, method: ClaimMethod) {
  return helper.post('/claims').send({ report_id: report.id, method });
}

export async function createClaim(helper: TestUser, report: Item, method: ClaimMethod) {
  return (await postClaim(helper, report, method).expect(201)).body as HelpClaim;
}

export async function buildLostPetRequest(owner: TestUser, overrides: object = {}) {
  return {
    client_uuid: randomUUID(),
    name: 'Mishi',
    species: 'Cat',
    description: 'Grey long hair, blue eyes',
    contact_note: 'Ask at the bakery',
    ...TEST_POSITION,
    storage_keys: [await uploadPhoto(owner)],
    ...overrides,
  };
}

export async function createLostPet(owner: TestUser, overrides: object = {}): Promise<LostPet> {
  const request = await buildLostPetRequest(owner, overrides);
  return (await owner.post('/lostpets').send(request).expect(201)).body as LostPet;
}

export function postSighting(reporter: TestUser, lostPet: Item, overrides: object = {}) {
  return reporter.post('/sightings').send({
    client_uuid: randomUUID(),
    lost_pet_id: lostPet.id,
    ...TEST_POSITION,
    note: 'On the wall',
    ...overrides,
  });
}

export async function createSighting(reporter: TestUser, lostPet: Item, overrides: object = {}) {
  return (await postSighting(reporter, lostPet, overrides).expect(201)).body as Sighting;
}

export async function getPoints(user: TestUser): Promise<number> {
  return ((await user.get('/me').expect(200)).body as { points: number }).points;
}

/** The ids in the first page of a list. */
export async function listItemIds(viewer: TestUser, path: string): Promise<string[]> {
  const { items } = (await viewer.get(path).expect(200)).body as { items: Item[] };
  return items.map((item) => item.id);
}

export async function listPinIds(viewer: TestUser, path: '/reports' | '/lostpets') {
  const response = await viewer.get(path).query({ bbox: TEST_BBOX }).expect(200);
  return (response.body as { pins: Item[] }).pins.map((pin) => pin.id);
}

/** Sorted by name, because notifications created at one instant have no order. */
export async function listNotificationTypes(user: TestUser): Promise<string[]> {
  const response = await user.get('/notifications').expect(200);
  return (response.body as { items: Notification[] }).items.map((item) => item.type).sort();
}

/** Runs a service function that expects its caller's transaction. */
export function runInTransaction<TArgument, TResult>(
  { context }: { context: AppContext },
  run: (context: AppContext, transaction: Database, argument: TArgument) => Promise<TResult>,
  argument: TArgument,
): Promise<TResult> {
  return context.database
    .transaction()
    .execute((transaction) => run(context, transaction, argument));
}
