import { expect, test, vi } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, createReportRequest, postReport } from '../support/reports.js';
import { connectUser, createTestUser } from '../support/test-user.js';
import { createDeployment, WAIT_OPTIONS } from './deployment.js';

const deployment = await createDeployment();
const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);

/** One user who alternates between the processes, as behind a load balancer. */
async function createBalancedUsers(count) {
  const user = await createTestUser(first);
  return Array.from({ length: count }, (_, index) => connectUser(user, index % 2 ? second : first));
}

test('an event on one process reaches a stream on the other', async () => {
  const viewer = await createTestUser(second);
  const stream = await openEventStream(second, viewer, `/reports/stream?bbox=${CITY_BBOX}`);

  const report = await postReport(await createTestUser(first));

  expect(await stream.waitForEvents(1)).toMatchObject([
    { event: 'pin_upserted', data: { id: report.id } },
  ]);
});

test('the processes share the limit on writes', async () => {
  const senders = await createBalancedUsers(34);

  const responses = await Promise.all(
    senders.map(async (sender) => sender.post('/reports').send(await createReportRequest(sender))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(30).fill(201),
    ...Array(4).fill(429),
  ]);
});

test('each job runs once', async () => {
  await deployment.waitForEmptyAlertQueue();
  const volunteer = await createTestUser(first);
  await registerDevice(volunteer);
  const stream = await openEventStream(first, volunteer, '/notifications/stream');
  const listAlertedIds = () => stream.events.map(({ data }) => data.subject_id);

  const reports = await Promise.all(
    (await createBalancedUsers(20)).map((user) => postReport(user)),
  );
  await deployment.waitForEmptyAlertQueue();
  // Events arrive in order, so a duplicate would precede the alert of this last report.
  const lastReport = await postReport(await createTestUser(first));
  await vi.waitUntil(() => listAlertedIds().includes(lastReport.id), WAIT_OPTIONS);

  expect(listAlertedIds().sort()).toEqual([...reports, lastReport].map(({ id }) => id).sort());
});

test('a sign-out on one process applies to the next request on the other', async () => {
  const [firstSender, secondSender] = await createBalancedUsers(2);
  await secondSender.get('/me').expect(200);

  await firstSender.post('/auth/logout').send({ refresh_token: firstSender.refreshToken });

  await secondSender.get('/me').expect(401);
});
