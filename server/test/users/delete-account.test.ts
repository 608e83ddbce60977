import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  blockUser,
  createClaim,
  createLostPet,
  createNote,
  createReport,
  createSighting,
  getReport,
  listPinIds,
  postClaim,
} from '../support/actions.js';
import { registerDevice } from '../support/devices.js';
import { lockTable, waitForBlockedQueries } from '../support/locks.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';

const server = await startTestServer();

const OWN_TEXT = 'Text by the departing user';

/** Returns the names of the tables, in any schema, with a row that contains one of `values`. */
async function findTablesContaining(values) {
  const { rows: tables } = await sql`
    SELECT schemaname, tablename FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'spatial_ref_sys'
  `.execute(server.database);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      SELECT FROM ${sql.id(schemaname, tablename)} AS item WHERE item::text LIKE ANY(${patterns})
    `.execute(server.database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function listTablesReferencingUsers() {
  const { rows } = await sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
    WHERE confrelid = 'users'::regclass
  `.execute(server.database);
  return rows.map((row) => row.name);
}

function createFlag(flagger, targetType, target) {
  const flag = { target_type: targetType, target_id: target.id, reason: 'spam' };
  return flagger.post('/flags').send(flag).expect(201);
}

/** Uses every feature as one user, and returns the values that identify them and their content. */
async function createActiveUser() {
  const user = await createTestUser(server, { role: 'moderator', last_name: 'Departing' });
  const otherUser = await createTestUser(server);
  const pushToken = await registerDevice(user);
  const [otherReport, helpedReport] = [
    await createReport(otherUser),
    await createReport(otherUser),
  ];

  const report = await createReport(user, { description: OWN_TEXT });
  const lostPet = await createLostPet(user, { description: OWN_TEXT });
  const note = await createNote(user, otherReport, { body: OWN_TEXT });
  await createSighting(user, await createLostPet(otherUser), {
    note: OWN_TEXT,
    storage_keys: [await uploadPhoto(user)],
  });
  await uploadPhoto(user);
  await user.put(`/reports/${otherReport.id}/responders/me`).expect(200);
  await user.put(`/reports/${otherReport.id}/mute`).expect(204);
  await createClaim(user, otherReport, 'owner_request');
  await createClaim(user, helpedReport, 'photo_verified');
  await createFlag(user, 'report', otherReport);
  const { body: queue } = await user.get('/flags').expect(200);
  await user.post(`/flags/${queue.items[0].id}/resolve`).send({ action: 'dismiss' }).expect(200);
  await createFlag(otherUser, 'note', note);
  await createFlag(otherUser, 'user', user);
  await blockUser(user, await createTestUser(server));
  await blockUser(await createTestUser(server), user);
  await server.anonymous.post('/auth/password-reset').send({ email: user.email }).expect(204);
  await server.runQueuedJobs();

  const photos = await server.database
    .selectFrom('photos')
    .select('storage_key')
    .where('uploader_id', '=', user.id)
    .execute();
  const storageKeys = photos.map((photo) => photo.storage_key);
  const identifiers = [user.id, user.email, user.last_name, pushToken, report.id, lostPet.id];
  return { user, storageKeys, values: [...identifiers, ...storageKeys, OWN_TEXT] };
}

test('leaves no row that refers to the user or their content', async () => {
  const { user, values } = await createActiveUser();
  // Fails when a new table references users and createActiveUser does not fill it.
  expect(await findTablesContaining([user.id])).toEqual(
    expect.arrayContaining(await listTablesReferencingUsers()),
  );

  await user.delete('/me').expect(204);
  await server.runPeriodicJobs();

  expect(await findTablesContaining(values)).toEqual([]);
});

test("deletes the user's photo files and no others", async () => {
  const { user, storageKeys } = await createActiveUser();
  const fileNames = await server.listMediaFiles();
  const otherFileNames = fileNames.filter((name) => !storageKeys.some((key) => name.includes(key)));
  expect(fileNames.length - otherFileNames.length).toBe(8);

  await user.delete('/me').expect(204);
  await server.runPeriodicJobs();

  expect((await server.listMediaFiles()).sort()).toEqual(otherFileNames.sort());
});

test("refuses the user's tokens and password afterwards", async () => {
  const user = await createTestUser(server);

  await user.delete('/me').expect(204);

  await user.get('/me').expect(401);
  await server.anonymous
    .post('/auth/refresh')
    .send({ refresh_token: user.refreshToken })
    .expect(401);
  const credentials = { email: user.email, password: TEST_PASSWORD };
  await server.anonymous.post('/auth/login').send(credentials).expect(401);
});

test("removes the user's reports from the map", async () => {
  const [user, viewer] = [await createTestUser(server), await createTestUser(server)];
  await createReport(user);

  await user.delete('/me').expect(204);

  expect(await listPinIds(viewer, '/reports')).toEqual([]);
});

test('keeps a report that the user helped as helped', async () => {
  const [user, owner] = [await createTestUser(server), await createTestUser(server)];
  const report = await createReport(owner);
  await createClaim(user, report, 'photo_verified');

  await user.delete('/me').expect(204);

  expect((await getReport(owner, report)).status).toBe('helped');
});

test("removes the user's pending claim", async () => {
  const [user, owner] = [await createTestUser(server), await createTestUser(server)];
  const claim = await createClaim(user, await createReport(owner), 'owner_request');

  await user.delete('/me').expect(204);

  await owner.post(`/claims/${claim.id}/approve`).expect(404);
});

test('is open to a suspended user', async () => {
  const user = await createTestUser(server, { suspended: true });

  await user.delete('/me').expect(204);
});

test("does not deadlock with a concurrent claim on the user's report", async () => {
  const [user, helper] = [await createTestUser(server), await createTestUser(server)];
  const report = await createReport(user);
  await createClaim(await createTestUser(server), report, 'owner_request');
  const unlockClaims = await lockTable(server.database, 'help_claims');
  const claimStatus = postClaim(helper, report, 'photo_verified').then(({ status }) => status);
  await waitForBlockedQueries(server.database, 1);
  const deletionStatus = user.delete('/me').then(({ status }) => status);
  await waitForBlockedQueries(server.database, 2);

  await unlockClaims();

  expect(await Promise.all([claimStatus, deletionStatus])).toEqual([201, 204]);
});

test("does not deadlock with a concurrent approval of the user's claim", async () => {
  const [user, owner] = [await createTestUser(server), await createTestUser(server)];
  const claim = await createClaim(user, await createReport(owner), 'owner_request');
  const unlockResponders = await lockTable(server.database, 'responders');
  const approvalStatus = owner.post(`/claims/${claim.id}/approve`).then(({ status }) => status);
  await waitForBlockedQueries(server.database, 1);
  const deletionStatus = user.delete('/me').then(({ status }) => status);
  await waitForBlockedQueries(server.database, 2);

  await unlockResponders();

  expect(await Promise.all([approvalStatus, deletionStatus])).toEqual([200, 204]);
});
