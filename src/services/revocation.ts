import { z } from 'zod';
import { parseStoredJson } from '@/stores/persisted-store';
import { logUnexpectedError } from '@/utils/logger';
import { requestApi } from './api';
import { subscribeToResume } from './query-client';
import { getAdapters } from './service-adapters';

const REVOCATIONS_KEY = 'pawflare.revocations';
/** Keeps the stored value below the token storage's limit of 2 KB. */
const MAX_REVOCATION_COUNT = 10;

let unsubscribeResume: (() => void) | undefined;

async function readPendingTokens(): Promise<string[]> {
  const json = await getAdapters().tokenStorage.getItem(REVOCATIONS_KEY);
  return (json && parseStoredJson(json, z.array(z.string()))) || [];
}

function storePendingTokens(tokens: string[]): Promise<void> {
  const { tokenStorage } = getAdapters();
  if (tokens.length === 0) return tokenStorage.removeItem(REVOCATIONS_KEY);
  return tokenStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens.slice(-MAX_REVOCATION_COUNT)));
}

async function sendPendingRevocations(): Promise<void> {
  for (const token of await readPendingTokens()) {
    await requestApi('post', '/auth/logout', { body: { refresh_token: token } });
    await storePendingTokens((await readPendingTokens()).filter((pending) => pending !== token));
  }
}

/** Revokes a session and its device. The token is kept until the server has confirmed that. */
export async function revokeSession(refreshToken: string): Promise<void> {
  await storePendingTokens([...(await readPendingTokens()), refreshToken]);
  await sendPendingRevocations().catch(logUnexpectedError);
}

/** Completes offline sign-outs now, on foreground and on reconnect, for the life of the process. */
export function startRevocationRetries(): void {
  const retryRevocations = () => void sendPendingRevocations().catch(logUnexpectedError);
  unsubscribeResume?.();
  unsubscribeResume = subscribeToResume(retryRevocations);
  retryRevocations();
}
