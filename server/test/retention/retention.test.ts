import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { hideLostPet } from '../../src/modules/lost-pets/lost-pet-moderation.js';
import { hideNote } from '../../src/modules/notes/note-moderation.js';
import { hideReport } from '../../src/modules/report-lifecycle/report-moderation.js';
import { hideSighting } from '../../src/modules/sightings/sighting-moderation.js';
import {
  createClaim,
  createLostPet,
  createNote,
  createReport,
  createSighting,
  runInTransaction,
} from '../support/actions.js';
import { uploadPhoto } from '../support/photos.js';
import { insertReports } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, helper;

beforeEach(async () => {
  owner = await createTestUser(server);
  helper = await createTestUser(server);
});

async function countRows(table) {
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

async function runJobsAfter(elapsedMs) {
  server.clock.advance(elapsedMs);
  await server.runPeriodicJobs();
}

async function createHelpedReport() {
  const report = await createReport(owner);
  await createNote(helper, report);
  await createClaim(helper, report, 'photo_verified');
}

async function createWithdrawnReport() {
  const report = await createReport(owner);
  await owner.post(`/reports/${report.id}/withdraw`).expect(200);
}

async function createClosedLostPet() {
  const lostPet = await createLostPet(owner);
  await createSighting(helper, lostPet, { storage_keys: [await uploadPhoto(helper)] });
  await owner.post(`/lostpets/${lostPet.id}/close`).expect(200);
}

async function createHiddenReport() {
  await runInTransaction(server, hideReport, (await createReport(owner)).id);
}

async function createHiddenNote() {
  const note = await createNote(helper, await createReport(owner, { is_emergency: true }));
  await runInTransaction(server, hideNote, note.id);
}

async function createHiddenLostPet() {
  await runInTransaction(server, hideLostPet, (await createLostPet(owner)).id);
}

async function createHiddenSighting() {
  const sighting = await createSighting(helper, await createLostPet(owner));
  await runInTransaction(server, hideSighting, sighting.id);
}

describe.each([
  ['a helped report', createHelpedReport, 'reports', 15 * MINUTE_MS + DAY_MS],
  ['a withdrawn report', createWithdrawnReport, 'reports', DAY_MS],
  ['an idle report', () => createReport(owner), 'reports', 15 * DAY_MS],
  ['a closed notice', createClosedLostPet, 'lost_pets', DAY_MS],
  ['a hidden report', createHiddenReport, 'reports', 30 * DAY_MS],
  ['a hidden note', createHiddenNote, 'notes', 30 * DAY_MS],
  ['a hidden notice', createHiddenLostPet, 'lost_pets', 30 * DAY_MS],
  ['a hidden sighting', createHiddenSighting, 'sightings', 30 * DAY_MS],
])('%s', (_name, createItem, table, lifetimeMs) => {
  test('is kept until its deadline', async () => {
    await createItem();

    await runJobsAfter(lifetimeMs - 1);

    expect(await countRows(table)).toBe(1);
  });

  test('is deleted at its deadline, even by the first run since its creation', async () => {
    await createItem();

    await runJobsAfter(lifetimeMs);

    expect(await countRows(table)).toBe(0);
  });
});

test.each([
  ['report', createHelpedReport, ['notes', 'help_claims', 'notifications', 'photos']],
  ['notice', createClosedLostPet, ['sightings', 'notifications', 'photos']],
])('deletes the dependent rows and photo files of a %s', async (_name, createItem, tables) => {
  await createItem();
  expect(await Promise.all(tables.map(countRows))).not.toContain(0);

  await runJobsAfter(2 * DAY_MS);

  expect(await Promise.all(tables.map(countRows))).toEqual(tables.map(() => 0));
  expect(await server.listMediaFiles()).toEqual([]);
});

test("keeps points and badges after a report's deletion", async () => {
  await createHelpedReport();

  await runJobsAfter(2 * DAY_MS);

  expect((await owner.get('/me')).body).toMatchObject({ points: 5, badges: ['first_report'] });
  expect((await helper.get('/me')).body).toMatchObject({ points: 21, help_count: 1 });
});

test('keeps an active notice of any age', async () => {
  await createLostPet(owner);

  await runJobsAfter(365 * DAY_MS);

  expect(await countRows('lost_pets')).toBe(1);
});

test('deletes a backlog of several batches when two runs overlap', async () => {
  await insertReports(server, owner, Array(450).fill({}));
  server.clock.advance(20 * DAY_MS);

  await Promise.all([server.runPeriodicJobs(), server.runPeriodicJobs()]);

  expect(await countRows('reports')).toBe(0);
});
