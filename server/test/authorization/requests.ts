import { randomUUID } from 'node:crypto';
import { buildLostPetRequest } from '../support/actions.js';
import { flagTarget, getCreatedId, type Community } from '../support/community.js';
import { createJpeg } from '../support/photos.js';
import { CENTER, CITY_BBOX, createReportRequest } from '../support/reports.js';
import type { TestServer } from '../support/test-server.js';
import { createTestUser, TEST_PASSWORD, type TestUser } from '../support/test-user.js';
import type { OPERATIONS } from './operations.js';

interface RequestParts {
  /** Replaces `{id}` in the operation's path. */
  id?: string;
  /** Replaces the whole path. */
  path?: string;
  query?: string;
  body?: object;
}

type RequestFactory = (
  community: Community,
  caller: TestUser,
  server: TestServer,
) => RequestParts | Promise<RequestParts>;

const POSITION_QUERY = `lat=${CENTER.lat}&lng=${CENTER.lng}`;
const BBOX_QUERY = `bbox=${CITY_BBOX}`;

async function createOpenCase({ helper }: Community, server: TestServer) {
  const author = await createTestUser(server);
  return getCreatedId(flagTarget(helper, 'user', author.id));
}

/** Valid input for each operation that needs more than the report's id, aimed at the owner's data. */
const REQUEST_FACTORIES: Record<string, RequestFactory> = {
  signUp: () => ({
    body: {
      email: `${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
      first_name: 'Ana',
      last_name: 'Sosa',
    },
  }),
  signIn: (_, caller) => ({ body: { email: caller.email, password: TEST_PASSWORD } }),
  refreshSession: (_, caller) => ({ body: { refresh_token: caller.refreshToken } }),
  signOut: (_, caller) => ({ body: { refresh_token: caller.refreshToken } }),
  changePassword: () => ({ body: { current_password: TEST_PASSWORD, new_password: 'new secret' } }),
  requestPasswordReset: (_, caller) => ({ body: { email: caller.email } }),
  confirmPasswordReset: ({ owner }) => ({
    body: { email: owner.email, code: '000000', new_password: 'new secret' },
  }),
  updateMe: () => ({ body: { first_name: 'Ana' } }),
  putDevice: () => ({ id: randomUUID(), body: { push_token: randomUUID(), alerts_on: false } }),
  uploadPhoto: async () => {
    const body = new FormData();
    body.set('photo', new Blob([new Uint8Array(await createJpeg())]), 'photo.jpg');
    return { body };
  },
  getPhotoFile: ({ report }) => ({ path: report.photos[0]?.url }),
  listCities: () => ({ query: 'q=Montevideo' }),
  listPlaces: () => ({ query: POSITION_QUERY }),
  getHotline: () => ({ query: POSITION_QUERY }),
  listReportPins: () => ({ query: BBOX_QUERY }),
  listLostPetPins: () => ({ query: BBOX_QUERY }),
  listMapItems: () => ({ query: `${BBOX_QUERY}&${POSITION_QUERY}` }),
  streamMap: () => ({ query: BBOX_QUERY }),
  createReport: async (_, caller) => ({ body: await createReportRequest(caller) }),
  updateReport: () => ({ body: { description: 'Edited by the caller' } }),
  createNote: () => ({ body: { client_uuid: randomUUID(), body: 'On my way' } }),
  createClaim: ({ report }) => ({ body: { report_id: report.id, method: 'owner_request' } }),
  approveClaim: ({ claimId }) => ({ id: claimId }),
  rejectClaim: ({ claimId }) => ({ id: claimId }),
  createLostPet: async (_, caller) => ({ body: await buildLostPetRequest(caller) }),
  getLostPet: ({ lostPetId }) => ({ id: lostPetId }),
  streamLostPet: ({ lostPetId }) => ({ id: lostPetId }),
  updateLostPet: ({ lostPetId }) => ({ id: lostPetId, body: { name: 'Edited' } }),
  closeLostPet: ({ lostPetId }) => ({ id: lostPetId, body: { was_found: true } }),
  listSightings: ({ lostPetId }) => ({ query: `lost_pet_id=${lostPetId}` }),
  createSighting: ({ lostPetId }) => ({
    body: { client_uuid: randomUUID(), lost_pet_id: lostPetId, ...CENTER, note: 'By the park' },
  }),
  createBlock: ({ helper }) => ({ body: { blocked_id: helper.id } }),
  deleteBlock: ({ helper }) => ({ path: `/blocks/${helper.id}` }),
  createFlag: ({ report }) => ({
    body: { target_type: 'report', target_id: report.id, reason: 'spam' },
  }),
  resolveFlag: async (community, _, server) => ({
    id: await createOpenCase(community, server),
    body: { action: 'dismiss' },
  }),
  undoFlagAction: async (community, _, server) => {
    const id = await createOpenCase(community, server);
    await community.moderator.post(`/flags/${id}/resolve`).send({ action: 'suspend' }).expect(200);
    return { id, body: { action: 'unsuspend' } };
  },
};

/** Prepares the operation's input as `caller`, and returns a function that sends it. */
export async function prepareRequest(
  server: TestServer,
  operation: (typeof OPERATIONS)[number],
  community: Community,
  caller: TestUser,
) {
  const parts = (await REQUEST_FACTORIES[operation.operationId]?.(community, caller, server)) ?? {};
  const path = parts.path ?? operation.path.replace('{id}', parts.id ?? community.report.id);
  const isJson = parts.body !== undefined && !(parts.body instanceof FormData);

  return async (accessToken: string | null) => {
    const response = await fetch(`${server.url}${path}${parts.query ? `?${parts.query}` : ''}`, {
      method: operation.method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(parts.body) : (parts.body as FormData | undefined),
    });
    if (!operation.isStream) return { status: response.status, text: await response.text() };
    await response.body?.cancel();
    return { status: response.status, text: '' };
  };
}
