import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { createClaim, createNote, createReport, getReport, TEST_BBOX } from '../support/actions.js';
import { openEventStream } from '../support/event-stream.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let owner, helper, otherUser, report;

beforeEach(async () => {
  owner = await createTestUser(server);
  helper = await createTestUser(server, { first_name: 'Mateo' });
  otherUser = await createTestUser(server);
  report = await createReport(owner);
});

async function getStoredState() {
  await server.runPeriodicJobs();
  return server.database
    .selectFrom('reports')
    .select(['status', 'closed_at'])
    .where('id', '=', report.id)
    .executeTakeFirstOrThrow();
}

describe('a helped report', () => {
  beforeEach(async () => {
    await createClaim(helper, report, 'photo_verified');
  });

  test.each([
    { elapsedMs: 15 * MINUTE_MS - 1, status: 'helped' },
    { elapsedMs: 15 * MINUTE_MS, status: 'closed' },
  ])('is $status after $elapsedMs ms, before and after the job', async ({ elapsedMs, status }) => {
    server.clock.advance(elapsedMs);

    expect((await getReport(owner, report)).status).toBe(status);
    expect((await getStoredState()).status).toBe(status);
  });

  test('is closed as of its deadline when the job runs late', async () => {
    server.clock.advance(5 * HOUR_MS);

    expect((await getStoredState()).closed_at).toEqual(new Date('2027-03-10T12:15:00Z'));
  });

  test('stays readable by its helper and not by a third user once closed', async () => {
    server.clock.advance(15 * MINUTE_MS);

    expect((await helper.get(`/reports/${report.id}`)).status).toBe(200);
    expect((await otherUser.get(`/reports/${report.id}`)).status).toBe(404);
  });

  test('emits pin_removed when the job closes it', async () => {
    server.clock.advance(15 * MINUTE_MS);
    const stream = await openEventStream(server, otherUser, `/reports/stream?bbox=${TEST_BBOX}`);

    await server.runPeriodicJobs();

    await expect
      .poll(() => stream.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ event: 'pin_removed', data: { id: report.id } });
  });
});

describe('an idle report', () => {
  test.each([
    { elapsedMs: 14 * DAY_MS - 1, status: 'open' },
    { elapsedMs: 14 * DAY_MS, status: 'closed' },
  ])('is $status after $elapsedMs ms', async ({ elapsedMs, status }) => {
    server.clock.advance(elapsedMs);

    expect((await getStoredState()).status).toBe(status);
  });

  test('stays open if it is an emergency', async () => {
    report = await createReport(owner, { is_emergency: true });

    server.clock.advance(50 * DAY_MS);

    expect((await getStoredState()).status).toBe('open');
  });

  test.each([
    ['a note', () => createNote(helper, report)],
    ['a claim', () => createClaim(helper, report, 'owner_request')],
    ['an edit', () => owner.patch(`/reports/${report.id}`).send({ need: 'adoption' }).expect(200)],
  ])('gets 14 more days after %s', async (_activity, performActivity) => {
    server.clock.advance(13 * DAY_MS);
    await performActivity();

    server.clock.advance(13 * DAY_MS);

    expect((await getStoredState()).status).toBe('open');
  });
});
