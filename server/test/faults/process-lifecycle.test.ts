import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/database-admin.js';
import { openEventStream } from '../support/event-stream.js';
import { CITY_BBOX, createReportRequest } from '../support/reports.js';
import { createTestUser } from '../support/test-user.js';
import { createDeployment } from './deployment.js';

const deployment = await createDeployment();

afterEach(deployment.killProcesses);

describe('start', () => {
  test('fails with the name of a missing variable', async () => {
    const exit = await deployment.spawnProcess({ JWT_SECRET: '' }).exit;

    expect(exit).toEqual({ code: 1, stderr: expect.stringContaining('JWT_SECRET: is required') });
  });

  test('fails when MEDIA_DIRECTORY cannot be created', async () => {
    const exit = await deployment.spawnProcess({ MEDIA_DIRECTORY: 'package.json/media' }).exit;

    expect(exit).toEqual({ code: 1, stderr: expect.stringContaining('MEDIA_DIRECTORY') });
  });

  test('fails with the name of a pending migration', async () => {
    const databaseUrl = createTemporaryDatabaseUrl('test');
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const exit = await deployment.spawnProcess({ DATABASE_URL: databaseUrl }).exit;

    expect(exit).toEqual({ code: 1, stderr: expect.stringContaining('0001_accounts') });
  });
});

describe('SIGTERM', () => {
  test('ends open streams and exits with 0', async () => {
    const server = await deployment.startProcess();
    const response = await fetch(`${server.url}/reports/stream?bbox=${CITY_BBOX}`, {
      headers: { Authorization: `Bearer ${(await createTestUser(server)).createAccessToken()}` },
    });
    expect(response.status).toBe(200);

    const exit = await server.kill('SIGTERM');

    // text() rejects when the connection is dropped instead of ended.
    await expect(response.text()).resolves.toContain(':');
    expect(exit.code).toBe(0);
  });

  test('completes a request that is in progress', async () => {
    const server = await deployment.startProcess();
    const user = await createTestUser(server);
    const reportRequest = await createReportRequest(user);
    const stream = await openEventStream(server, user, '/notifications/stream');
    const unlockReports = await deployment.lockTable('reports');
    const pendingResponse = user.post('/reports').send(reportRequest).then();
    await deployment.waitForBlockedQuery();

    const pendingExit = server.kill('SIGTERM');
    await stream.closed;
    await unlockReports();

    expect((await pendingResponse).status).toBe(201);
    expect((await pendingExit).code).toBe(0);
  });
});
