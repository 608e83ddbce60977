import { getUserDrafts, removeUserDrafts } from '@/stores/draft.store';
import { getUserOutboxItems } from '@/stores/outbox.store';
import { deleteUserPreferences } from '@/stores/preferences.store';
import { requireUserId, setSessionUser } from '@/stores/session.store';
import type { SignInRequest, SignUpRequest, User } from '@/types/api.types';
import { logUnexpectedError } from '@/utils/logger';
import { requestApi } from './api';
import { clearLocalSession, getActiveSession, startSession } from './local-session';
import { discardOutboxItem } from './outbox.service';
import { deletePhotos } from './photo.service';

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

/** Signs out on this device at once, also offline. Revoking the session removes its device. */
export async function signOut(): Promise<void> {
  const session = getActiveSession();
  if (!session) return;
  const body = { refresh_token: session.tokens.refresh_token };
  await Promise.all([
    clearLocalSession(),
    requestApi('post', '/auth/logout', { body }).catch(logUnexpectedError),
  ]);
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
  await requestApi('delete', '/me');
  await Promise.all([clearLocalSession(), deleteLocalUserData(userId)]);
}
