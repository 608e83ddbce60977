import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

const DEVICE_ID = randomUUID();
const DEVICE = { push_token: 'token-1', lat: -34.9, lng: -56.16, alerts_on: true };

const putDevice = (user, overrides = {}, deviceId = DEVICE_ID) =>
  user.put(`/devices/${deviceId}`).send({ ...DEVICE, ...overrides });
const listDevices = () => server.database.selectFrom('devices').selectAll().execute();

test('stores only the latest position', async () => {
  const user = await createTestUser(server);
  await putDevice(user).expect(200);

  await putDevice(user, { lat: 41, lng: 29 }).expect(200);

  expect(await listDevices()).toMatchObject([{ user_id: user.id, last_lat: 41, last_lng: 29 }]);
});

test('keeps the stored position when an update has none', async () => {
  const user = await createTestUser(server);
  await putDevice(user).expect(200);

  await putDevice(user, { lat: null, lng: null }).expect(200);

  expect(await listDevices()).toMatchObject([{ last_lat: DEVICE.lat, last_lng: DEVICE.lng }]);
});

test('erases the position when alerts are turned off', async () => {
  const user = await createTestUser(server);
  await putDevice(user).expect(200);

  await putDevice(user, { alerts_on: false }).expect(200);

  expect(await listDevices()).toMatchObject([{ alerts_on: false, last_lat: null, last_lng: null }]);
});

test("does not pass a position to the device's next user", async () => {
  await putDevice(await createTestUser(server)).expect(200);
  const nextUser = await createTestUser(server);

  await putDevice(nextUser, { lat: null, lng: null }).expect(200);

  expect(await listDevices()).toMatchObject([{ user_id: nextUser.id, last_lat: null }]);
});

test('gives a push token to the user who registered it last', async () => {
  await putDevice(await createTestUser(server)).expect(200);
  const nextUser = await createTestUser(server);

  await putDevice(nextUser, {}, randomUUID()).expect(200);

  expect(await listDevices()).toMatchObject([{ user_id: nextUser.id }]);
});

test('keeps one device when a push token is registered concurrently', async () => {
  const user = await createTestUser(server);

  await Promise.all(Array.from({ length: 8 }, () => putDevice(user, {}, randomUUID()).expect(200)));

  expect(await listDevices()).toHaveLength(1);
});

test("drops a user's oldest device beyond ten", async () => {
  const user = await createTestUser(server);

  for (let index = 0; index < 11; index++) {
    await putDevice(user, { push_token: `token-${index}` }, randomUUID()).expect(200);
    server.clock.advance(1000);
  }

  const pushTokens = (await listDevices()).map((device) => device.push_token);
  expect(pushTokens).toHaveLength(10);
  expect(pushTokens).not.toContain('token-0');
});

test('returns 400 for lat without lng', async () => {
  const response = await putDevice(await createTestUser(server), { lng: null }).expect(400);

  expect(response.body.errors).toHaveProperty('lat');
});

test('stores a subnormal coordinate as zero', async () => {
  await putDevice(await createTestUser(server), { lat: 5e-324, lng: -1e-200 }).expect(200);

  expect(await listDevices()).toMatchObject([{ last_lat: 0, last_lng: 0 }]);
});
