export interface BackoffRange {
  minDelayMs: number;
  maxDelayMs: number;
}

/** Doubles from `minDelayMs`, after the first failure, up to `maxDelayMs`. */
export function calculateRetryDelay(failureCount: number, range: BackoffRange): number {
  return Math.min(range.minDelayMs * 2 ** (failureCount - 1), range.maxDelayMs);
}
