import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { hashPassword, verifyPassword } from '../passwords/password-hash.js';
import { consumeRateLimit, resetRateLimit } from '../rate-limits/rate-limits.service.js';
import { findCredentialsByEmail, lockCredentials } from '../users/users.repository.js';
import { getOwnAccount } from '../users/users.service.js';
import type { sessionSchema, signInOperation, signUpOperation } from './auth.schemas.js';
import { createSession, type IssuedSession } from './sessions.service.js';

export async function createSessionResponse(
  context: AppContext,
  session: IssuedSession,
): Promise<z.output<typeof sessionSchema>> {
  return {
    access_token: context.accessTokens.sign(session),
    refresh_token: session.refreshToken,
    user: await getOwnAccount(context, session.userId),
  };
}

export async function signUp(
  context: AppContext,
  { password, ...profile }: z.output<typeof signUpOperation.body>,
  clientAddress: string,
): Promise<IssuedSession> {
  await consumeRateLimit(context, context.database, 'sign_ups', clientAddress);
  const passwordHash = await hashPassword(password);
  return context.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ ...profile, password_hash: passwordHash, created_at: context.clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new ProblemError('email_taken', 'email already has an account');
    return createSession(context, transaction, user.id);
  });
}

function rejectCredentials(): never {
  throw new ProblemError('invalid_credentials', 'email and password do not match an account');
}

/** A suspended user may sign in, in order to read the notice or delete the account. */
export async function signIn(
  context: AppContext,
  { email, password }: z.output<typeof signInOperation.body>,
  clientAddress: string,
): Promise<IssuedSession> {
  // Counted before the check and cleared on success, so concurrent guesses cannot exceed it.
  const limitSubject = `${email} ${clientAddress}`;
  await consumeRateLimit(context, context.database, 'failed_sign_ins', limitSubject);
  const credentials = await findCredentialsByEmail(context.database, email);
  const isPasswordCorrect = await verifyPassword(credentials?.password_hash, password);
  if (!credentials || !isPasswordCorrect) rejectCredentials();
  await resetRateLimit(context, 'failed_sign_ins', limitSubject);
  return context.database.transaction().execute(async (transaction) => {
    // A password change during the check would otherwise not revoke this session.
    if (!(await lockCredentials(transaction, credentials))) rejectCredentials();
    return createSession(context, transaction, credentials.id);
  });
}
