import { beforeEach, describe, expect, it } from 'vitest';
import { publishReportChanges } from '../../src/events/publish.js';
import { openEventStream } from '../support/event-stream.js';
import { lockTable, waitForBlockedQueries } from '../support/locks.js';
import { CITY_BBOX, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, report;

beforeEach(async () => {
  owner = await createTestUser(server);
  report = await postReport(owner);
});

/** Publishes as a write to the report's notes or claims does, without the report's row lock. */
async function startPublishingTransaction() {
  const transaction = await server.database.startTransaction().execute();
  await publishReportChanges(server.context, transaction, [report.id]);
  return transaction;
}

function startWithdrawal() {
  return Promise.resolve(owner.post(`/reports/${report.id}/withdraw`).expect(200));
}

/** The withdrawal has locked the report and commits before the publishing transaction. */
async function publishDuringWithdrawal() {
  const unlockTable = await lockTable(server.database, 'responders');
  const withdrawal = startWithdrawal();
  await waitForBlockedQueries(server.database, 1);
  const transaction = await startPublishingTransaction();
  await unlockTable();
  await withdrawal;
  await transaction.commit().execute();
}

describe('a change that is concurrent with a withdrawal', () => {
  it('does not restore the pin when it commits last', async () => {
    const stream = await openEventStream(server, owner, `/reports/stream?bbox=${CITY_BBOX}`);

    await publishDuringWithdrawal();
    const nextReport = await postReport(owner);

    expect(await stream.waitForEvents(2)).toMatchObject([
      { event: 'pin_removed', data: { id: report.id } },
      { event: 'pin_upserted', data: { id: nextReport.id } },
    ]);
  });

  it("still reaches the report's own stream", async () => {
    const stream = await openEventStream(server, owner, `/reports/${report.id}/stream`);

    await publishDuringWithdrawal();

    expect(await stream.waitForEvents(2)).toMatchObject([
      { event: 'report_changed' },
      { event: 'report_changed' },
    ]);
  });

  it('commits before a withdrawal that starts after it has read the pin', async () => {
    const stream = await openEventStream(server, owner, `/reports/stream?bbox=${CITY_BBOX}`);

    const transaction = await startPublishingTransaction();
    const withdrawal = startWithdrawal();
    await Promise.race([withdrawal, waitForBlockedQueries(server.database, 1)]);
    await transaction.commit().execute();

    expect(await stream.waitForEvents(2)).toMatchObject([
      { event: 'pin_upserted' },
      { event: 'pin_removed' },
    ]);
  });
});
