import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createClaim, createLostPet, createNote, createReport } from '../support/actions.js';
import { createJpeg, uploadPhoto } from '../support/photos.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';
import { createDeployment } from './deployment.js';
import {
  bboxArbitrary,
  createBodyArbitrary,
  createFieldsArbitrary,
  createUploadArbitrary,
  cursorArbitrary,
} from './input-arbitraries.js';

const SEED = Number(process.env.FUZZ_SEED ?? 20_270_310);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 40);

const deployment = await createDeployment();
const server = await deployment.startProcess();
const jpeg = await createJpeg();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

/** Two moderators and content of every kind, so that requests get past the existence checks. */
async function createFixture(path) {
  const owner = await createTestUser(server, { role: 'moderator' });
  const helper = await createTestUser(server, { role: 'moderator' });
  const [report, lostPet] = await Promise.all([createReport(owner), createLostPet(owner)]);
  const note = await createNote(helper, report);
  const claim = await createClaim(helper, report, 'owner_request');
  const flag = { target_type: 'note', target_id: note.id, reason: 'spam' };
  await owner.post('/flags').send(flag).expect(201);
  const moderationCase = await deployment.database
    .selectFrom('moderation_cases')
    .select('id')
    .where('target_id', '=', note.id)
    .executeTakeFirstOrThrow();

  const itemsByPathSegment = {
    reports: report,
    lostpets: lostPet,
    claims: claim,
    flags: moderationCase,
  };
  const createIdArbitrary = (...items) =>
    fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...items.map(({ id }) => id)) }, fc.uuid());
  const knownValues = {
    id: createIdArbitrary(itemsByPathSegment[path.split('/')[1]] ?? { id: randomUUID() }),
    report_id: createIdArbitrary(report),
    lost_pet_id: createIdArbitrary(lostPet),
    blocked_id: createIdArbitrary(owner, helper),
    target_id: createIdArbitrary(report, lostPet, note, owner),
    // Replaced by a new upload when the request is sent.
    storage_keys: fc.constant(['NEW_UPLOAD']),
    storage_key: fc.constant(report.photos[0].storage_key),
    email: fc.oneof(fc.constant(owner.email), fc.emailAddress()),
    current_password: fc.constant(TEST_PASSWORD),
    refresh_token: fc.constant(owner.refreshToken),
    code: fc.constant('123456'),
    bbox: bboxArbitrary,
    cursor: cursorArbitrary,
  };
  return { users: [owner, helper], knownValues };
}

function createRequestArbitrary(operation, knownValues) {
  const createParametersArbitrary = (location) => {
    const parameters = (operation.parameters ?? []).filter(
      (parameter) => parameter.in === location,
    );
    const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
    const required = parameters.filter((parameter) => parameter.required).map(({ name }) => name);
    return createFieldsArbitrary({ properties, required }, knownValues);
  };
  const content = operation.requestBody?.content ?? {};
  let body = fc.constant(undefined);
  if (content['multipart/form-data']) body = createUploadArbitrary(jpeg);
  if (content['application/json']) {
    body = createBodyArbitrary(content['application/json'].schema, knownValues);
  }
  return fc.record({
    userIndex: fc.nat(1),
    params: createParametersArbitrary('path'),
    query: createParametersArbitrary('query'),
    language: fc.string(),
    body,
  });
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value ?? null);
  return encodeURIComponent(text);
}

async function sendRequest(operation, user, { params, query, language, body }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(params[name]));
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => `${name}=${encodeValue(item)}`),
  );
  const isJson = typeof body === 'string';
  const needsUpload = isJson && body.includes('NEW_UPLOAD');
  const response = await fetch(`${server.url}${path}?${queryPairs.join('&')}`, {
    method: operation.method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${user.createAccessToken()}`,
      'Accept-Language': language,
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: needsUpload ? body.replace('NEW_UPLOAD', await uploadPhoto(user)) : body,
  });
  const isStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
  await (isStream ? response.body.cancel() : response.arrayBuffer());
  return response.status;
}

test.each(operations)('$operationId returns no 5xx for generated input', async (operation) => {
  const { users, knownValues } = await createFixture(operation.path);

  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(operation, knownValues), async (request) => {
      // A 429 would hide the code behind the limit.
      await deployment.database.deleteFrom('rate_limits').execute();
      const status = await sendRequest(operation, users[request.userIndex], request);
      expect(status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});
