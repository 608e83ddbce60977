import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { publishAccountChange } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { createSignature } from '../../signature.js';
import type { SessionIdentity } from './access-token.js';

const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

export interface IssuedSession extends SessionIdentity {
  refreshToken: string;
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function calculateExpiry(context: AppContext): Date {
  return addMilliseconds(context.clock.now(), REFRESH_TOKEN_LIFETIME_MS);
}

export async function createSession(
  context: AppContext,
  database: Database,
  userId: string,
): Promise<IssuedSession> {
  const refreshToken = randomBytes(32).toString('base64url');
  const { id } = await database
    .insertInto('sessions')
    .values({
      user_id: userId,
      token_hash: hashRefreshToken(refreshToken),
      expires_at: calculateExpiry(context),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId, sessionId: id, refreshToken };
}

/**
 * Exchanges the current or the previous refresh token for its successor. The successor is derived
 * from the token, so a repeated or concurrent exchange returns the same one.
 */
export async function rotateSession(
  context: AppContext,
  refreshToken: string,
): Promise<IssuedSession> {
  const tokenHash = hashRefreshToken(refreshToken);
  const successorToken = createSignature(context.config.jwtSecret, 'refresh_token', refreshToken);
  const session = await context.database
    .updateTable('sessions')
    .set({
      token_hash: hashRefreshToken(successorToken),
      previous_token_hash: tokenHash,
      expires_at: calculateExpiry(context),
    })
    .where((eb) => eb.or({ token_hash: tokenHash, previous_token_hash: tokenHash }))
    .where('expires_at', '>', context.clock.now())
    .returning(['id', 'user_id'])
    .executeTakeFirst();
  if (!session) throw new ProblemError('invalid_token', 'refresh_token is unknown or expired');
  return { userId: session.user_id, sessionId: session.id, refreshToken: successorToken };
}

/** Also removes the session's devices, by cascade. An unknown token is not an error. */
export async function revokeSession(context: AppContext, refreshToken: string): Promise<void> {
  const tokenHash = hashRefreshToken(refreshToken);
  const session = await context.database
    .deleteFrom('sessions')
    .where((eb) => eb.or({ token_hash: tokenHash, previous_token_hash: tokenHash }))
    .returning('user_id')
    .executeTakeFirst();
  if (session) await publishAccountChange(context.database, session.user_id);
}
