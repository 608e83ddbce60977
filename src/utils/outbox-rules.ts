import type { ApiError } from './api-error';
import { calculateRetryDelay } from './backoff';

const OUTBOX_BACKOFF = { minDelayMs: 30_000, maxDelayMs: 30 * 60_000 };
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when sending the same content again would fail in the same way. */
export function isRefusal({ code, status }: ApiError): boolean {
  if (code === 'photo_missing') return true;
  if (code === 'media_not_found' || status === null) return false;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** The retry times of an item that has failed `failureCount` times, most recently at `now`. */
export function calculateRetrySchedule(failureCount: number, error: ApiError, now: number) {
  const retryAfterMs = error.retryAfterMs ?? 0;
  const backoffMs = calculateRetryDelay(failureCount, OUTBOX_BACKOFF);
  return {
    nextAttemptAt: now + Math.max(backoffMs, retryAfterMs),
    rateLimitedUntil: retryAfterMs > 0 ? now + retryAfterMs : 0,
  };
}
