import DataLoader from 'dataloader';
import type pg from 'pg';

export interface AuthenticatedUser {
  id: string;
  role: 'user' | 'moderator';
  suspended: boolean;
  sessionId: string;
}

/** Resolves to `null` when the session has ended. */
export type SessionUserLoader = (sessionId: string) => Promise<AuthenticatedUser | null>;

// The subquery hides the array's length from the planner, which then reuses one plan.
const FIND_SESSION_USERS = {
  name: 'find_session_users',
  text: `SELECT users.id, role, suspended, sessions.id AS "sessionId"
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = ANY(ARRAY(SELECT unnest($1::uuid[])))`,
};

/**
 * Nothing is cached, so suspension, deletion and sign-out apply to the next request on every
 * process. Instead, the requests that arrive in one turn of the event loop share one query.
 */
export function createSessionUserLoader(pool: pg.Pool): SessionUserLoader {
  const loader = new DataLoader<string, AuthenticatedUser | null>(
    async (sessionIds) => {
      const { rows } = await pool.query<AuthenticatedUser>({
        ...FIND_SESSION_USERS,
        values: [sessionIds],
      });
      const userBySessionId = new Map(rows.map((user) => [user.sessionId, user]));
      return sessionIds.map((sessionId) => userBySessionId.get(sessionId) ?? null);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (sessionId) => loader.load(sessionId);
}
