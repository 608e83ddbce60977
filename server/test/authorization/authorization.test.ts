import { expect, it } from 'vitest';
import { blockUser } from '../support/blocks.js';
import { createCommunity, type Community } from '../support/community.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/test-user.js';
import { OPERATIONS } from './operations.js';
import { prepareRequest } from './requests.js';

const server = await startTestServer();

const updateUser = (user, changes) =>
  server.database.updateTable('users').set(changes).where('id', '=', user.id).execute();

/** Turns a new user into each kind of caller. `blocked` and `blocker` relate to the data's owner. */
const CALLER_SETUPS: Record<string, (caller: TestUser, community: Community) => unknown> = {
  anonymous: () => undefined,
  other: () => undefined,
  blocked: (caller, { owner }) => blockUser(owner, caller),
  blocker: (caller, { owner }) => blockUser(caller, owner),
  suspended: (caller) => updateUser(caller, { suspended: true }),
  deleted: (caller) => caller.delete('/me').expect(204),
  moderator: (caller) => updateUser(caller, { role: 'moderator' }),
};

const expectForAll = (status) =>
  Object.fromEntries(Object.keys(CALLER_SETUPS).map((callerKind) => [callerKind, status]));
const expectForUsers = (status) => ({
  ...expectForAll(status),
  anonymous: 401,
  suspended: 403,
  deleted: 401,
});
/** The owner's content does not exist for a user who has blocked the owner. */
const expectForViewers = (status) => ({ ...expectForUsers(status), blocker: 404 });
const OWNER_ONLY = expectForViewers(403);
const MODERATOR_ONLY = { ...expectForUsers(403), moderator: 200 };

const EXPECTED_STATUSES = {
  getHealth: expectForAll(200),
  getAbout: expectForAll(200),
  getPrivacyPage: expectForAll(200),
  getRulesPage: expectForAll(200),
  getAccountDeletionPage: expectForAll(200),
  getPhotoFile: expectForAll(200),
  signUp: expectForAll(201),
  signIn: { ...expectForAll(200), deleted: 401 },
  refreshSession: { ...expectForAll(200), deleted: 401 },
  signOut: expectForAll(204),
  requestPasswordReset: expectForAll(204),
  confirmPasswordReset: expectForAll(400),
  changePassword: expectForUsers(204),
  getMe: { ...expectForUsers(200), suspended: 200 },
  updateMe: expectForUsers(200),
  deleteMe: { ...expectForUsers(204), suspended: 204 },
  putDevice: expectForUsers(200),
  uploadPhoto: expectForUsers(201),
  listCities: expectForUsers(200),
  listPlaces: expectForUsers(200),
  getHotline: expectForUsers(200),
  getLeaderboard: expectForUsers(200),
  listReportPins: expectForUsers(200),
  listLostPetPins: expectForUsers(200),
  listMapItems: expectForUsers(200),
  streamMap: expectForUsers(200),
  listNotifications: expectForUsers(200),
  markNotificationsRead: expectForUsers(204),
  streamNotifications: expectForUsers(200),
  createReport: expectForUsers(201),
  listMyReports: expectForUsers(200),
  getReport: expectForViewers(200),
  streamReport: expectForViewers(200),
  updateReport: OWNER_ONLY,
  withdrawReport: OWNER_ONLY,
  reopenReport: OWNER_ONLY,
  listNotes: expectForViewers(200),
  createNote: expectForViewers(201),
  muteReport: expectForViewers(204),
  unmuteReport: expectForViewers(204),
  addResponder: { ...expectForViewers(200), blocked: 409 },
  removeResponder: expectForViewers(204),
  createClaim: { ...expectForViewers(201), blocked: 409 },
  // A claim is visible only to its helper and the report's owner.
  approveClaim: expectForUsers(404),
  rejectClaim: expectForUsers(404),
  createLostPet: expectForUsers(201),
  listMyLostPets: expectForUsers(200),
  getLostPet: expectForViewers(200),
  streamLostPet: expectForViewers(200),
  updateLostPet: OWNER_ONLY,
  closeLostPet: OWNER_ONLY,
  listSightings: expectForViewers(200),
  createSighting: expectForViewers(201),
  listBlocks: expectForUsers(200),
  createBlock: expectForUsers(201),
  deleteBlock: expectForUsers(204),
  createFlag: expectForViewers(201),
  listFlags: MODERATOR_ONLY,
  resolveFlag: MODERATOR_ONLY,
  undoFlagAction: MODERATOR_ONLY,
};

it('has an entry for exactly the operations of openapi.json', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(operationIds.sort());
});

it.each(OPERATIONS)('authorizes $method $path for each kind of caller', async (operation) => {
  const community = await createCommunity(server);
  const statuses = {};
  for (const [callerKind, setUpCaller] of Object.entries(CALLER_SETUPS)) {
    const caller = await createTestUser(server);
    const sendRequest = await prepareRequest(server, operation, community, caller);
    await setUpCaller(caller, community);
    const accessToken = callerKind === 'anonymous' ? null : caller.createAccessToken();
    statuses[callerKind] = (await sendRequest(accessToken)).status;
  }
  expect(statuses).toEqual(EXPECTED_STATUSES[operation.operationId]);
});
