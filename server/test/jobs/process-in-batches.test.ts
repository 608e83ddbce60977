import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_RUN_DURATION_MS, processInBatches } from '../../src/jobs/process-in-batches.js';
import { insertReports } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

test('starts no batch after MAX_RUN_DURATION_MS', async () => {
  await insertReports(server, await createTestUser(server), Array(100).fill({}));
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const processRows = vi.fn(async () => {
    vi.advanceTimersByTime(MAX_RUN_DURATION_MS / 2);
  });

  await processInBatches(
    server.database,
    (transaction) => transaction.selectFrom('reports').select('id'),
    processRows,
  );

  expect(processRows).toHaveBeenCalledTimes(2);
});
