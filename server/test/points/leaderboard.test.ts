import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { awardPoints, reversePoints } from '../../src/modules/points/points.service.js';
import { runInTransaction } from '../support/actions.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer({
  environment: { LEADERBOARD_TIME_ZONE: 'America/Montevideo' },
});

function awardUser(user, reason, itemId = randomUUID()) {
  return runInTransaction(server, awardPoints, { itemId, userId: user.id, reason });
}

async function createScoredUser(reason, overrides = {}) {
  const user = await createTestUser(server, overrides);
  await awardUser(user, reason);
  return user;
}

async function getLeaderboard(viewer, period = 'all') {
  return (await viewer.get('/leaderboard').query({ period }).expect(200)).body;
}

async function listRankedIds(viewer, period = 'all') {
  return (await getLeaderboard(viewer, period)).items.map((row) => row.user_id);
}

function setSuspended(user, suspended) {
  return server.database
    .updateTable('users')
    .set({ suspended })
    .where('id', '=', user.id)
    .execute();
}

test('shows the first name, the initial, points and badges, and nothing else', async () => {
  const user = await createScoredUser('report', { first_name: 'Camila', last_name: 'Silva' });

  const { items } = await getLeaderboard(await createTestUser(server));

  expect(items).toEqual([
    { user_id: user.id, rank: 1, display_name: 'Camila S.', points: 5, badges: ['first_report'] },
  ]);
});

test('ranks more points first', async () => {
  const reporter = await createScoredUser('report');
  const helper = await createScoredUser('verified_help');

  expect(await listRankedIds(reporter)).toEqual([helper.id, reporter.id]);
});

test('ranks the earlier score first on a tie', async () => {
  const users = [];
  for (let index = 0; index < 5; index++) {
    users.push(await createScoredUser('report'));
    server.clock.advance(MINUTE_MS);
  }

  expect(await listRankedIds(users[0])).toEqual(users.map((user) => user.id));
});

test('omits a caller without points', async () => {
  const user = await createTestUser(server);

  expect(await getLeaderboard(user)).toEqual({ items: [], next_cursor: null, me: null });
});

test('omits a user whose points are all reversed', async () => {
  const user = await createTestUser(server);
  const itemId = randomUUID();
  await awardUser(user, 'report', itemId);

  await runInTransaction(server, reversePoints, itemId);

  expect(await listRankedIds(user)).toEqual([]);
});

test('omits a suspended user', async () => {
  const user = await createScoredUser('report');

  await setSuspended(await createScoredUser('verified_help'), true);

  expect(await listRankedIds(user)).toEqual([user.id]);
});

test('lists a user again after their suspension', async () => {
  const user = await createScoredUser('report', { suspended: true });

  await setSuspended(user, false);

  expect(await listRankedIds(user)).toEqual([user.id]);
});

test('returns 50 rows and the rank of a caller below them', async () => {
  await Promise.all(Array.from({ length: 52 }, () => createScoredUser('report')));
  const user = await createScoredUser('note');

  const { items, me } = await getLeaderboard(user);

  expect(items).toHaveLength(50);
  expect(me).toMatchObject({ user_id: user.id, rank: 53, points: 1 });
});

test.each([
  { time: '2027-04-01T02:59:59Z', period: 'month', expectedRowCount: 1 },
  { time: '2027-04-01T03:00:00Z', period: 'month', expectedRowCount: 0 },
  { time: '2027-04-01T03:00:00Z', period: 'all', expectedRowCount: 1 },
])(
  'lists $expectedRowCount March scores for period $period at $time in UTC-3',
  async ({ time, period, expectedRowCount }) => {
    const user = await createScoredUser('report');

    server.clock.set(new Date(time));

    expect(await listRankedIds(user, period)).toHaveLength(expectedRowCount);
  },
);

test('subtracts a reversal from the month of the award, not the current month', async () => {
  const user = await createTestUser(server);
  const itemId = randomUUID();
  await awardUser(user, 'report', itemId);
  server.clock.advance(30 * DAY_MS);
  await awardUser(user, 'verified_help');

  await runInTransaction(server, reversePoints, itemId);

  expect((await getLeaderboard(user, 'month')).me.points).toBe(20);
});

test('gives each caller the rank of their row after a random history', async () => {
  const users = await Promise.all(Array.from({ length: 30 }, () => createTestUser(server)));
  const stepArbitrary = fc.record({
    user: fc.constantFrom(...users),
    reason: fc.constantFrom('note', 'report'),
    isReversed: fc.boolean(),
    delayHours: fc.constantFrom(0, 0, 1, 9),
  });
  for (const step of fc.sample(stepArbitrary, { seed: 1, numRuns: 120 })) {
    const itemId = randomUUID();
    await awardUser(step.user, step.reason, itemId);
    if (step.isReversed) await runInTransaction(server, reversePoints, itemId);
    server.clock.advance(step.delayHours * HOUR_MS);
  }
  const [deletedUser, suspendedUser, ...rankedUsers] = users;
  await deletedUser.delete('/me').expect(204);
  await setSuspended(suspendedUser, true);
  // With 50 leaders ahead, every caller's rank comes from the histograms alone.
  const expectedIds = await listRankedIds(rankedUsers[0]);
  await Promise.all(
    Array.from({ length: 50 }, async () =>
      awardUser(await createScoredUser('verified_help'), 'verified_help'),
    ),
  );

  const ranks = [];
  for (const userId of expectedIds) {
    ranks.push((await getLeaderboard(users.find((user) => user.id === userId))).me.rank);
  }

  expect(ranks.length).toBeGreaterThan(15);
  expect(ranks).toEqual(expectedIds.map((_id, index) => 51 + index));
});
