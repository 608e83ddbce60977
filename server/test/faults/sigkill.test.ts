import { expect, test, vi } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { openEventStream } from '../support/event-stream.js';
import { createReportRequest } from '../support/reports.js';
import { connectUser, createTestUser } from '../support/test-user.js';
import { createDeployment, WAIT_OPTIONS } from './deployment.js';

const REPORT_COUNT = 24;

const deployment = await createDeployment();

/** Sends a burst to a process that is killed on its fifth acknowledgement. `null`: no response. */
async function sendInterruptedBurst(serverProcess, user, requests) {
  let acknowledgedCount = 0;
  const sendReport = async (request) => {
    const response = await user
      .post('/reports')
      .send(request)
      .catch(() => null);
    if (++acknowledgedCount === 5) await serverProcess.kill('SIGKILL');
    return response;
  };
  // The first report's alert is running, and so locked, when the process dies.
  const firstResponse = await sendReport(requests[0]);
  await deployment.waitForBlockedQuery();
  return [firstResponse, ...(await Promise.all(requests.slice(1).map(sendReport)))];
}

test('SIGKILL during a burst loses and duplicates no report, photo or alert', async () => {
  const killedProcess = await deployment.startProcess();
  const [owner, volunteer] = [
    await createTestUser(killedProcess),
    await createTestUser(killedProcess),
  ];
  await registerDevice(volunteer);
  const requests = await Promise.all(
    Array.from({ length: REPORT_COUNT }, () => createReportRequest(owner)),
  );
  const unblockAlertJobs = await deployment.lockTable('notifications');

  const firstResponses = await sendInterruptedBurst(killedProcess, owner, requests);
  const restartedProcess = await deployment.startProcess();
  const stream = await openEventStream(restartedProcess, volunteer, '/notifications/stream');
  await unblockAlertJobs();
  const retryingOwner = connectUser(owner, restartedProcess);
  const reports = await Promise.all(
    requests.map(async (request) => (await retryingOwner.post('/reports').send(request)).body),
  );

  for (const [index, report] of reports.entries()) {
    expect(report.id).toBe(firstResponses[index]?.body.id ?? report.id);
    expect(report.photos.map((photo) => photo.storage_key)).toEqual(requests[index].storage_keys);
    await retryingOwner.get(report.photos[0].url).expect(200);
  }
  const reportIds = reports.map(({ id }) => id).sort();
  const rows = await deployment.database.selectFrom('reports').select('id').execute();
  expect(rows.map(({ id }) => id).sort()).toEqual(reportIds);
  await vi.waitFor(() => {
    expect(stream.events.map(({ data }) => data.subject_id).sort()).toEqual(reportIds);
  }, WAIT_OPTIONS);
}, 120_000);
