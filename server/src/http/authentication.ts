import type { AppContext } from '../context.js';
import type { AuthenticatedUser } from '../modules/auth/session-users.js';
import type { Access } from './operation.js';
import { ProblemError } from './problem.js';

const BEARER_PREFIX = 'Bearer ';

export type { AuthenticatedUser };

export async function authenticateUser(
  context: AppContext,
  authorizationHeader: string | undefined,
): Promise<AuthenticatedUser> {
  if (!authorizationHeader?.startsWith(BEARER_PREFIX)) {
    throw new ProblemError('invalid_token', 'Authorization header must hold a bearer token');
  }
  const token = authorizationHeader.slice(BEARER_PREFIX.length);
  const { userId, sessionId } = context.accessTokens.verify(token);
  const user = await context.loadSessionUser(sessionId);
  if (user?.id !== userId) throw new ProblemError('invalid_token', 'the session has ended');
  return user;
}

export function assertAccess(user: AuthenticatedUser, access: Access): void {
  if (user.suspended && access !== 'any_account') {
    throw new ProblemError('account_suspended', 'the account is suspended');
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new ProblemError('forbidden', 'role must be moderator');
  }
}
