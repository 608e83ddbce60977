import { i18n } from '@/locales/i18n';
import { showSnackbar } from '@/stores/overlay.store';
import { setSessionUser, useSessionStore } from '@/stores/session.store';
import type { Session } from '@/types/api.types';
import { ApiError, hasErrorCode, toApiError } from '@/utils/api-error';
import { sendRequest } from './http-client';
import {
  clearLocalSession,
  getActiveSession,
  renewLocalSession,
  type ActiveSession,
} from './local-session';

function createSessionEndedError(): ApiError {
  return new ApiError('session_ended', 'The session of this request has ended');
}

function assertSessionIsActive(session: ActiveSession): void {
  if (session !== getActiveSession()) throw createSessionEndedError();
}

/** Only a 401 ends the session. After any other failure, the next request refreshes again. */
async function refreshTokens(session: ActiveSession): Promise<void> {
  try {
    const response = await sendRequest<Session>({
      method: 'post',
      url: '/auth/refresh',
      data: { refresh_token: session.tokens.refresh_token },
    });
    await renewLocalSession(session, response);
  } catch (error) {
    if (toApiError(error).status !== 401) throw error;
    if (session !== getActiveSession()) return;
    showSnackbar(i18n.t('errors:session_ended'));
    await clearLocalSession();
  } finally {
    session.pendingRefresh = null;
  }
}

async function sendWithRefresh<TResult>(
  session: ActiveSession,
  send: (accessToken: string) => Promise<TResult>,
): Promise<TResult> {
  const accessToken = session.tokens.access_token;
  try {
    return await send(accessToken);
  } catch (error) {
    assertSessionIsActive(session);
    if (toApiError(error).status !== 401) throw error;
  }
  // A different token means that a concurrent request has already refreshed it.
  if (session.tokens.access_token === accessToken) {
    await (session.pendingRefresh ??= refreshTokens(session));
  }
  assertSessionIsActive(session);
  return send(session.tokens.access_token);
}

/**
 * Calls `send` with the access token, and once more with a refreshed one after a 401. It rejects
 * with `session_ended` when the session changes meanwhile, or belongs to a user other than
 * `userId`, so that neither a request nor its response crosses accounts.
 */
export async function sendAuthenticated<TResult>(
  send: (accessToken: string) => Promise<TResult>,
  userId?: string,
): Promise<TResult> {
  const session = getActiveSession();
  if (!session || (userId && userId !== session.userId)) throw createSessionEndedError();
  try {
    const result = await sendWithRefresh(session, send);
    assertSessionIsActive(session);
    return result;
  } catch (error) {
    const { user } = useSessionStore.getState();
    if (user?.id === session.userId && hasErrorCode(error, 'account_suspended')) {
      await setSessionUser({ ...user, suspended: true });
    }
    throw error;
  }
}
