import { ApiError } from '@/utils/api-error';
import { calculateRetrySchedule, isRefusal } from '@/utils/outbox-rules';

describe('isRefusal', () => {
  it.each([400, 403, 404, 409, 413, 415])('is true for status %i', (status) => {
    expect(isRefusal(new ApiError('unknown', '', { status }))).toBe(true);
  });

  it.each([undefined, 401, 408, 429, 500, 502, 503])('is false for status %s', (status) => {
    expect(isRefusal(new ApiError('unknown', '', { status }))).toBe(false);
  });

  it('is false for media_not_found', () => {
    expect(isRefusal(new ApiError('media_not_found', '', { status: 400 }))).toBe(false);
  });
});

describe('calculateRetrySchedule', () => {
  it.each([
    [1, 30_000],
    [2, 60_000],
    [6, 960_000],
    [7, 1_800_000],
    [2000, 1_800_000],
  ])('delays the attempt after failure %i by %i ms', (failureCount, delayMs) => {
    const schedule = calculateRetrySchedule(failureCount, new ApiError('no_connection', ''), 1000);

    expect(schedule).toEqual({ nextAttemptAt: 1000 + delayMs, rateLimitedUntil: 0 });
  });

  it('uses a Retry-After that is longer than the backoff', () => {
    const error = new ApiError('rate_limited', '', { retryAfterMs: 90_000 });

    expect(calculateRetrySchedule(1, error, 0).nextAttemptAt).toBe(90_000);
  });
});
