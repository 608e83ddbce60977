import { randomInt } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { createSignature, isSameSignature } from '../../signature.js';

export const RESET_CODE_LIFETIME_MINUTES = 15;
const RESET_CODE_DIGIT_COUNT = 6;
const MAX_RESET_ATTEMPTS = 5;

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashResetCode(context: AppContext, email: string, code: string): string {
  return createSignature(context.config.jwtSecret, 'reset_code', `${email} ${code}`);
}

/** Stores and returns a new code, which replaces the user's earlier one. */
export async function issueResetCode(
  context: AppContext,
  user: { id: string; email: string },
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_DIGIT_COUNT)).padStart(
    RESET_CODE_DIGIT_COUNT,
    '0',
  );
  const row = {
    user_id: user.id,
    code_hash: hashResetCode(context, user.email, code),
    attempt_count: 0,
    expires_at: addMilliseconds(context.clock.now(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insertInto('password_reset_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(row))
    .execute();
  return code;
}

/** Counts one attempt, and returns the user's id when `code` is the valid one for `email`. */
export async function attemptResetCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<string | null> {
  const row = await context.database
    .updateTable('password_reset_codes')
    .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
    .where('user_id', '=', (eb) => eb.selectFrom('users').select('id').where('email', '=', email))
    .where('attempt_count', '<', MAX_RESET_ATTEMPTS)
    .where('expires_at', '>', context.clock.now())
    .returning(['user_id', 'code_hash'])
    .executeTakeFirst();
  const codeHash = hashResetCode(context, email, code);
  return row && isSameSignature(codeHash, row.code_hash) ? row.user_id : null;
}
