import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { publishAccountChange } from '../../events/publish.js';
import type { AuthenticatedUser } from '../../http/authentication.js';
import type { Language } from '../../http/common.schemas.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { createSession, type IssuedSession } from '../auth/sessions.service.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { findCredentialsByEmail } from '../users/users.repository.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import { sendResetCodeJob } from './passwords.jobs.js';
import type {
  changePasswordOperation,
  confirmPasswordResetOperation,
} from './passwords.schemas.js';
import { attemptResetCode } from './reset-codes.js';

/** Also revokes any reset code, and every session except `keptSessionId`. */
async function replacePassword(
  context: AppContext,
  userId: string,
  password: string,
  keptSessionId: string | null,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await context.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('password_reset_codes').where('user_id', '=', userId).execute();
    await transaction
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .where('id', 'is distinct from', keptSessionId)
      .execute();
    await publishAccountChange(transaction, userId);
  });
}

export async function changePassword(
  context: AppContext,
  user: AuthenticatedUser,
  input: z.output<typeof changePasswordOperation.body>,
): Promise<void> {
  await consumeRateLimit(context, context.database, 'password_changes', user.id);
  const credentials = await context.database
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', user.id)
    .executeTakeFirst();
  if (!(await verifyPassword(credentials?.password_hash, input.current_password))) {
    throw new ProblemError('wrong_password', 'current_password does not match');
  }
  await replacePassword(context, user.id, input.new_password, user.sessionId);
}

export async function requestPasswordReset(
  context: AppContext,
  { email, language }: { email: string; language: Language },
  clientAddress: string,
): Promise<void> {
  if (!context.mailer) throw new ProblemError('mail_not_configured', 'SMTP_URL is not set');
  const { database } = context;
  await consumeRateLimit(context, database, 'reset_codes_per_ip_address', clientAddress);
  await consumeRateLimit(context, database, 'hourly_reset_codes', email);
  await consumeRateLimit(context, database, 'daily_reset_codes', email);
  // Enqueued for an unknown address too, so that the response time does not reveal an account.
  const credentials = await findCredentialsByEmail(database, email);
  await enqueueJob(database, sendResetCodeJob, { userId: credentials?.id ?? null, language });
}

export async function confirmPasswordReset(
  context: AppContext,
  input: z.output<typeof confirmPasswordResetOperation.body>,
  clientAddress: string,
): Promise<IssuedSession> {
  await consumeRateLimit(context, context.database, 'reset_attempts_per_ip_address', clientAddress);
  const userId = await attemptResetCode(context, input.email, input.code);
  if (!userId) throw new ProblemError('invalid_reset_code', 'code is wrong, expired or used up');
  await replacePassword(context, userId, input.new_password, null);
  return createSession(context, context.database, userId);
}
