import type { AppContext } from '../context.js';
import type { Access } from './operation.js';
import { ProblemError } from './problem.js';

const BEARER_PREFIX = 'Bearer ';

export interface AuthenticatedUser {
  id: string;
  role: 'user' | 'moderator';
  suspended: boolean;
  sessionId: string;
}

// Runs on every request, uncached, so that suspension, deletion and sign-out apply at once on
// every process. It is a named statement so that each connection plans it only once.
const FIND_SESSION_USER = {
  name: 'find_session_user',
  text: `SELECT role, suspended FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = $2 AND sessions.user_id = $1`,
};

export async function authenticateUser(
  context: AppContext,
  authorizationHeader: string | undefined,
): Promise<AuthenticatedUser> {
  if (!authorizationHeader?.startsWith(BEARER_PREFIX)) {
    throw new ProblemError('invalid_token', 'Authorization header must hold a bearer token');
  }
  const token = authorizationHeader.slice(BEARER_PREFIX.length);
  const { userId, sessionId } = context.accessTokens.verify(token);
  const { rows } = await context.pool.query<Pick<AuthenticatedUser, 'role' | 'suspended'>>({
    ...FIND_SESSION_USER,
    values: [userId, sessionId],
  });
  const [row] = rows;
  if (!row) throw new ProblemError('invalid_token', 'the session has ended');
  return { id: userId, role: row.role, suspended: row.suspended, sessionId };
}

export function assertAccess(user: AuthenticatedUser, access: Access): void {
  if (user.suspended && access !== 'any_account') {
    throw new ProblemError('account_suspended', 'the account is suspended');
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new ProblemError('forbidden', 'role must be moderator');
  }
}
