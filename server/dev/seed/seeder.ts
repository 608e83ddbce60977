import { addMilliseconds, MINUTE_MS } from '../../src/clock.js';
import type { AppContext } from '../../src/context.js';
import type { Database } from '../../src/db/database.js';
import type { DemoUserKey } from './demo-users.js';

export interface Seeder {
  /** Its `database` is the transaction, and its clock is stopped. */
  context: AppContext;
  transaction: Database;
  userIds: Record<DemoUserKey, string>;
}

export function getPastTime(context: AppContext, ageMinutes: number): Date {
  return addMilliseconds(context.clock.now(), -ageMinutes * MINUTE_MS);
}

export function stopClock(context: AppContext, time: Date): AppContext {
  return { ...context, clock: { now: () => time } };
}
