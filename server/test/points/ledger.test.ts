import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import {
  awardPoints,
  reinstatePoints,
  reversePoints,
} from '../../src/modules/points/points.service.js';
import { getPoints, runInTransaction } from '../support/actions.js';
import { startTestServer, TEST_START_TIME } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function awardItems(count, award) {
  const itemIds = Array.from({ length: count }, () => randomUUID());
  for (const itemId of itemIds) {
    await runInTransaction(server, awardPoints, { itemId, userId: user.id, ...award });
  }
  return itemIds;
}

async function getMe() {
  return (await user.get('/me')).body;
}

describe('points', () => {
  test.each([
    ['report', 5],
    ['note', 1],
    ['verified_help', 20],
    ['approved_help', 15],
  ])('%s earns %i', async (reason, expectedPoints) => {
    await awardItems(1, { reason });

    expect(await getPoints(user)).toBe(expectedPoints);
  });

  test('awards one item once', async () => {
    await awardItems(2, { reason: 'report', itemId: randomUUID() });

    expect(await getPoints(user)).toBe(5);
  });

  test('subtracts a reversed item', async () => {
    const [itemId] = await awardItems(2, { reason: 'report' });

    await runInTransaction(server, reversePoints, itemId);

    expect(await getPoints(user)).toBe(5);
  });

  test('counts a reinstated item again', async () => {
    const [itemId] = await awardItems(1, { reason: 'report' });
    await runInTransaction(server, reversePoints, itemId);

    await runInTransaction(server, reinstatePoints, itemId);

    expect(await getPoints(user)).toBe(5);
  });

  test('rewards 20 of 25 concurrent notes', async () => {
    await Promise.all(Array.from({ length: 25 }, () => awardItems(1, { reason: 'note' })));

    expect(await getPoints(user)).toBe(20);
  });

  test('rewards notes again after 24 hours', async () => {
    await awardItems(20, { reason: 'note' });
    server.clock.advance(DAY_MS);

    await awardItems(1, { reason: 'note' });

    expect(await getPoints(user)).toBe(21);
  });
});

describe('badges', () => {
  const BADGE_CASES = [
    { code: 'first_report', count: 1, award: { reason: 'report' } },
    { code: 'ten_helps', count: 10, award: { reason: 'approved_help' } },
    { code: 'five_emergencies', count: 5, award: { reason: 'verified_help', isEmergency: true } },
  ];

  test.each(BADGE_CASES)('grants $code at $count', async ({ code, count, award }) => {
    await awardItems(count, award);

    expect((await getMe()).badges).toEqual([code]);
  });

  test.each(BADGE_CASES)('withholds $code below $count', async ({ count, award }) => {
    await awardItems(count - 1, award);

    expect((await getMe()).badges).toEqual([]);
  });

  test.each(BADGE_CASES)('revokes $code after a reversal', async ({ count, award }) => {
    const [itemId] = await awardItems(count, award);

    await runInTransaction(server, reversePoints, itemId);

    expect((await getMe()).badges).toEqual([]);
  });

  test('keeps earned_at after later awards', async () => {
    await awardItems(1, { reason: 'report' });
    server.clock.advance(HOUR_MS);

    await awardItems(1, { reason: 'report' });

    expect((await getMe()).badge_progress[0].earned_at).toBe(TEST_START_TIME.toISOString());
  });

  test('reports the progress towards each badge', async () => {
    await awardItems(5, { reason: 'verified_help' });
    await awardItems(2, { reason: 'approved_help', isEmergency: true });

    expect((await getMe()).badge_progress).toEqual([
      { code: 'first_report', count: 0, required_count: 1, earned_at: null },
      { code: 'ten_helps', count: 7, required_count: 10, earned_at: null },
      { code: 'five_emergencies', count: 2, required_count: 5, earned_at: null },
    ]);
  });
});
