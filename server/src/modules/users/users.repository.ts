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
