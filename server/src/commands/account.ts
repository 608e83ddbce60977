import { InvalidArgumentError } from 'commander';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Users } from '../db/database.generated.js';
import { emailSchema } from '../modules/auth/auth.schemas.js';

export function parseEmailArgument(value: string): string {
  const { data: email } = emailSchema.safeParse(value);
  if (!email) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}

export async function updateAccount(
  database: Database,
  email: string,
  changes: Updateable<Users>,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set(changes)
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Error(`no account has the email ${email}`);
}
