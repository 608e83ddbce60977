import { getUserDrafts, removeUserDrafts } from '@/stores/draft.store';
import { getUserOutboxItems } from '@/stores/outbox.store';
import { deleteUserPreferences } from '@/stores/preferences.store';
import { requireUserId, setSessionUser } from '@/stores/session.store';
import type { SignInRequest, SignUpRequest, User } from '@/types/api.types';
import { hasErrorCode } from '@/utils/api-error';
import { requestApi } from './api';
import { clearLocalSession, getActiveSession, startSession } from './local-session';
import { discardOutboxItem } from './outbox.service';
import { deletePhotos } from './photo.service';
import { revokeSession } from './revocation';

export async function signIn(body: SignInRequest): Promise<void> {
  await startSession(await requestApi('post', '/auth/login', { body }));
}

export async function signUp(body: SignUpRequest): Promise<void> {
  await startSession(await requestApi('post', '/auth/signup', { body }));
}

/** Also applies a change of name, role or suspension to the session store. */
export async function fetchMe(signal?: AbortSignal): Promise<User> {
  const user = await requestApi('get', '/me', { signal });
  await setSessionUser(user);
  return user;
}

/** Signs out on this device at once, also offline. */
export async function signOut(): Promise<void> {
  const session = getActiveSession();
  if (!session) return;
  await Promise.all([clearLocalSession(), revokeSession(session.tokens.refresh_token)]);
}

async function deleteLocalUserData(userId: string): Promise<void> {
  const photoNames = Object.values(getUserDrafts(userId)).flatMap((draft) => draft.photoNames);
  await Promise.all([
    ...getUserOutboxItems(userId).map((item) => discardOutboxItem(item.clientUuid)),
    removeUserDrafts(userId),
    deleteUserPreferences(userId),
    deletePhotos(photoNames),
  ]);
}

/** Deletes the account on the server, then everything that this device holds for it. */
export async function deleteAccount(): Promise<void> {
  const userId = requireUserId();
  try {
    await requestApi('delete', '/me');
  } catch (error) {
    // The deletion itself ends the session: this is how a retry after a lost response fails.
    if (hasErrorCode(error, 'session_ended')) await deleteLocalUserData(userId);
    throw error;
  }
  await Promise.all([clearLocalSession(), deleteLocalUserData(userId)]);
}
