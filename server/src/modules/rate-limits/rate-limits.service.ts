import { sql } from 'kysely';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { createSignature } from '../../signature.js';

export const RATE_LIMITS = {
  reports: { maxCount: 30, windowMs: HOUR_MS },
  lost_pets: { maxCount: 10, windowMs: HOUR_MS },
  claims: { maxCount: 30, windowMs: HOUR_MS },
  notes: { maxCount: 120, windowMs: HOUR_MS },
  sightings: { maxCount: 60, windowMs: HOUR_MS },
  flags: { maxCount: 60, windowMs: HOUR_MS },
  photos: { maxCount: 200, windowMs: HOUR_MS },
  sign_ups: { maxCount: 60, windowMs: HOUR_MS },
  failed_sign_ins: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  password_changes: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  hourly_reset_codes: { maxCount: 3, windowMs: HOUR_MS },
  daily_reset_codes: { maxCount: 10, windowMs: DAY_MS },
  reset_codes_per_ip_address: { maxCount: 20, windowMs: HOUR_MS },
  reset_attempts_per_ip_address: { maxCount: 60, windowMs: HOUR_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Hashed, so that the table holds no e-mail address, IP address or user id. */
function getRateLimitKey(context: AppContext, name: RateLimitName, subject: string): string {
  return createSignature(context.config.jwtSecret, `rate_limit:${name}`, subject);
}

/**
 * Counts one use by `subject` in a fixed window shared by all processes, and throws
 * `rate_limited` past the limit. Inside a transaction, pass it as `database`: a rollback then
 * returns the use, and no second connection is needed.
 */
export async function consumeRateLimit(
  context: AppContext,
  database: Database,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const now = context.clock.now();
  const windowEnd = addMilliseconds(now, windowMs);
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const counter = await database
    .insertInto('rate_limits')
    .values({ key: getRateLimitKey(context, name, subject), count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.count + 1 END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (counter.count <= maxCount) return;
  throw new ProblemError('rate_limited', `more than ${maxCount} ${name} in ${windowMs} ms`, {
    retryAfterSeconds: Math.ceil((counter.expires_at.getTime() - now.getTime()) / SECOND_MS),
  });
}

export async function resetRateLimit(
  context: AppContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await context.database
    .deleteFrom('rate_limits')
    .where('key', '=', getRateLimitKey(context, name, subject))
    .execute();
}
