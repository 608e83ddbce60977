import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import { releaseAbandonedJobs } from '../../src/jobs/queue-maintenance.js';
import { startJobWorker } from '../../src/jobs/worker.js';
import { sendResetCodeJob } from '../../src/modules/passwords/passwords.jobs.js';
import { registerDevice } from '../support/devices.js';
import { postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

async function enqueueMail(database = server.database) {
  const user = await createTestUser(server);
  await enqueueJob(database, sendResetCodeJob, { userId: user.id, language: 'en' });
}

async function listJobs() {
  return (await sql`SELECT * FROM graphile_worker.jobs`.execute(server.database)).rows;
}

const setLock = (workerId, age) =>
  sql`
    UPDATE graphile_worker._private_jobs
    SET locked_by = coalesce(${workerId}, locked_by), locked_at = now() - ${age}::interval
  `.execute(server.database);

async function startBlockedJob() {
  let finishJob;
  const delivery = new Promise((resolve) => (finishJob = resolve));
  const send = vi.fn(() => delivery);
  const worker = await startJobWorker({ ...server.context, mailer: { send } });
  onTestFinished(async () => {
    finishJob();
    await worker.stop();
  });
  await enqueueMail();
  await vi.waitUntil(() => send.mock.calls.length > 0, { timeout: 10_000 });
}

const findMailJob = async () =>
  (await listJobs()).find((job) => job.task_identifier === sendResetCodeJob.name);

test('discards a job whose transaction rolls back', async () => {
  const transaction = await server.database.startTransaction().execute();
  await enqueueMail(transaction);

  await transaction.rollback().execute();

  expect(await listJobs()).toEqual([]);
});

test('retries a failed job', async () => {
  await enqueueMail();
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP failure'));
  expect(await server.attemptQueuedJobs()).toHaveLength(1);

  await server.runQueuedJobs();

  expect(server.mailer.sentMails).toHaveLength(1);
});

test('purges a job that has used all attempts', async () => {
  await enqueueMail();
  await sql`UPDATE graphile_worker._private_jobs SET attempts = max_attempts`.execute(
    server.database,
  );

  await server.runPeriodicJobs();

  expect(await listJobs()).toEqual([]);
});

test('releases the lock of a worker that has no connection', async () => {
  await enqueueMail();
  await setLock(`pool-${randomUUID()}`, '10 seconds');

  await releaseAbandonedJobs(server.database);

  expect((await findMailJob()).locked_by).toBeNull();
});

test('keeps the lock of a connected worker', async () => {
  await startBlockedJob();
  await setLock(null, '10 seconds');

  await releaseAbandonedJobs(server.database);

  expect(await findMailJob()).toMatchObject({ locked_by: expect.any(String), attempts: 1 });
});

test('sends an alert while the mail server is stalled', async () => {
  await startBlockedJob();
  for (let index = 0; index < 4; index++) await enqueueMail();
  await registerDevice(await createTestUser(server));

  await postReport(await createTestUser(server));

  await expect.poll(() => server.pushGateway.sends, { timeout: 10_000 }).toHaveLength(1);
});
