import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import supertest from 'supertest';
import type { AppContext } from '../../src/context.js';
import type { Users } from '../../src/db/database.generated.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { hashPassword } from '../../src/modules/passwords/password-hash.js';

export const TEST_PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(TEST_PASSWORD);

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

function createSenders(url: string, createAccessToken: () => string) {
  const createSender = (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string) =>
    supertest(url)[method](path).auth(createAccessToken(), { type: 'bearer' });
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

/** The same user and session, sending requests to another server process. */
export function connectUser(user: TestUser, { url }: { url: string }): TestUser {
  return { ...user, ...createSenders(url, user.createAccessToken) };
}

/** Inserts a signed-in user. Each request gets a new token, so advancing the clock is safe. */
export async function createTestUser(
  { context, url }: { context: AppContext; url: string },
  overrides: Partial<Insertable<Users>> = {},
) {
  const user = await context.database
    .insertInto('users')
    .values({
      email: `${randomUUID()}@example.com`,
      password_hash: passwordHash,
      first_name: 'Lucía',
      last_name: 'Fernández',
      created_at: context.clock.now(),
      ...overrides,
    })
    .returning(['id', 'email', 'first_name', 'last_name'])
    .executeTakeFirstOrThrow();
  const session = await createSession(context, context.database, user.id);
  const createAccessToken = () => context.accessTokens.sign(session);

  return {
    ...user,
    sessionId: session.sessionId,
    refreshToken: session.refreshToken,
    createAccessToken,
    ...createSenders(url, createAccessToken),
  };
}
