import { afterEach, expect, test, vi } from 'vitest';
import { terminateConnections } from '../../dev/database-admin.js';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, createReportRequest, postReport } from '../support/reports.js';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.js';
import { startDatabaseProxy } from './database-proxy.js';
import { createDeployment, WAIT_OPTIONS } from './deployment.js';

const deployment = await createDeployment();
const proxy = await startDatabaseProxy(deployment.context.config.databaseUrl);
const server = await deployment.startProcess({ DATABASE_URL: proxy.databaseUrl });

const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

async function restoreDatabase() {
  proxy.restoreConnections();
  await vi.waitUntil(async () => (await getHealthStatus()) === 200, WAIT_OPTIONS);
}

afterEach(restoreDatabase);

test('/health returns 503 during an outage and 200 after it', async () => {
  proxy.cutConnections();
  expect(await getHealthStatus()).toBe(503);

  proxy.restoreConnections();
  expect(await getHealthStatus()).toBe(200);
});

test('reads, writes, sign-in and refresh return 503, never 401 or 500', async () => {
  const user = await createTestUser(server);
  const reportRequest = await createReportRequest(user);

  proxy.cutConnections();

  await user.get(`/reports?bbox=${CITY_BBOX}`).expect(503);
  await user.post('/reports').send(reportRequest).expect(503);
  await user.post('/auth/login').send({ email: user.email, password: TEST_PASSWORD }).expect(503);
  await user.post('/auth/refresh').send({ refresh_token: user.refreshToken }).expect(503);
});

test('a transaction that is cut returns 503 and can be retried', async () => {
  const user = await createTestUser(server);
  const reportRequest = await createReportRequest(user);
  const unlockReports = await deployment.lockTable('reports');
  const pendingResponse = user.post('/reports').send(reportRequest).then();
  await deployment.waitForBlockedQuery();

  proxy.cutConnections();

  expect((await pendingResponse).status).toBe(503);
  await unlockReports();
  await restoreDatabase();
  await user.post('/reports').send(reportRequest).expect(201);
});

test('an open stream gets resync, then further events', async () => {
  const user = await createTestUser(server);
  const stream = await openEventStream(server, user, `/reports/stream?bbox=${CITY_BBOX}`);

  proxy.cutConnections();
  await restoreDatabase();
  await stream.waitForEvents(1);
  await postReport(user);

  const events = await stream.waitForEvents(2);
  expect(events.map(({ event }) => event)).toEqual(['resync', 'pin_upserted']);
});

test('the process survives the termination of its backends', async () => {
  await terminateConnections(deployment.context.config.databaseUrl);
  await restoreDatabase();

  await postReport(await createTestUser(server));
});

test('a job that is cut in mid-run completes afterwards', async () => {
  await deployment.waitForEmptyAlertQueue();
  const volunteer = await createTestUser(server);
  await registerDevice(volunteer);
  const unlockInbox = await deployment.lockTable('notifications');
  const report = await postReport(await createTestUser(server));
  await deployment.waitForBlockedQuery();

  proxy.cutConnections();
  expect(await getHealthStatus()).toBe(503);
  await unlockInbox();
  await restoreDatabase();

  await deployment.waitForEmptyAlertQueue();
  const { body: inbox } = await volunteer.get('/notifications').expect(200);
  expect(inbox.items).toMatchObject([{ subject_id: report.id }]);
});
