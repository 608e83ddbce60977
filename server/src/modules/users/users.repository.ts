import type { Database } from '../../db/database.js';

export function findCredentialsByEmail(database: Database, email: string) {
  return database
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export function findAccount(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'first_name', 'last_name', 'role', 'suspended', 'created_at'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** Serializes the transactions that call it for one user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

/** Returns false if the password has changed. Otherwise a change waits for `transaction` to end. */
export async function lockCredentials(
  transaction: Database,
  credentials: { id: string; password_hash: string },
): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', credentials.id)
    .where('password_hash', '=', credentials.password_hash)
    .forShare()
    .executeTakeFirst();
  return user !== undefined;
}
