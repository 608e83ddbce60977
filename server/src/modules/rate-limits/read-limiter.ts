import { MINUTE_MS, SECOND_MS, type Clock } from '../../clock.js';
import { ProblemError } from '../../http/problem.js';

const MAX_READS_PER_MINUTE = 600;

/** Counts one read by the user, and throws `rate_limited` past the limit. */
export type ReadLimiter = (userId: string) => void;

/** Counts per process and in memory, so that a read causes no database write. */
export function createReadLimiter(clock: Clock): ReadLimiter {
  const readCountByUserId = new Map<string, number>();
  let windowEndMs = 0;
  return (userId) => {
    const nowMs = clock.now().getTime();
    if (nowMs >= windowEndMs) {
      readCountByUserId.clear();
      windowEndMs = nowMs + MINUTE_MS;
    }
    const readCount = (readCountByUserId.get(userId) ?? 0) + 1;
    readCountByUserId.set(userId, readCount);
    if (readCount > MAX_READS_PER_MINUTE) {
      throw new ProblemError('rate_limited', `more than ${MAX_READS_PER_MINUTE} reads a minute`, {
        retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / SECOND_MS),
      });
    }
  };
}
