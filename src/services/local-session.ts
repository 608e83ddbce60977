import { Image } from 'expo-image';
import { z } from 'zod';
import { parseStoredJson } from '@/stores/persisted-store';
import { getUserId, setSessionUser } from '@/stores/session.store';
import type { Session } from '@/types/api.types';
import { clearOfflineCache } from './offline-cache';
import { queryClient } from './query-client';
import { getAdapters } from './service-adapters';

const TOKENS_KEY = 'pawflare.tokens';

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });

/** One object per sign-in: work that holds an earlier object belongs to an ended session. */
export interface ActiveSession {
  userId: string;
  tokens: z.infer<typeof tokensSchema>;
  pendingRefresh: Promise<void> | null;
}

let activeSession: ActiveSession | null = null;

export function getActiveSession(): ActiveSession | null {
  return activeSession;
}

/** Opens the stored session without a request, so that the app starts signed in while offline. */
export async function restoreSession(): Promise<void> {
  const { tokenStorage } = getAdapters();
  const userId = getUserId();
  const json = await tokenStorage.getItem(TOKENS_KEY);
  const tokens = json && parseStoredJson(json, tokensSchema);
  activeSession = userId && tokens ? { userId, tokens, pendingRefresh: null } : null;
  // Tokens without a user survived an iOS reinstall; a user without tokens came from a backup.
  if (!activeSession && (userId || json)) await clearLocalSession();
}

async function storeTokens({ tokens }: ActiveSession): Promise<void> {
  await getAdapters().tokenStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function startSession(response: Session): Promise<void> {
  const tokens = tokensSchema.parse(response);
  const session = { userId: response.user.id, tokens, pendingRefresh: null };
  await storeTokens(session);
  activeSession = session;
  await setSessionUser(response.user);
}

/** Applies a refresh response, unless `session` ended while the request was in flight. */
export async function renewLocalSession(session: ActiveSession, response: Session): Promise<void> {
  if (session !== activeSession) return;
  session.tokens = tokensSchema.parse(response);
  await Promise.all([storeTokens(session), setSessionUser(response.user)]);
}

/** Removes the tokens and all cached server data. Drafts, outbox and preferences stay. */
export async function clearLocalSession(): Promise<void> {
  const { tokenStorage, notifications, backgroundTask } = getAdapters();
  activeSession = null;
  const userRemoval = setSessionUser(null);
  queryClient.clear();
  await Promise.all([
    userRemoval,
    tokenStorage.removeItem(TOKENS_KEY),
    clearOfflineCache(),
    notifications.dismissAllNotifications(),
    backgroundTask.cancelTask(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
