import type { ChangePasswordRequest, ConfirmPasswordResetRequest } from '@/types/api.types';

import { requestApi } from './api';
import { startSession } from './local-session';

/** Resolves the same way whether or not `email` has an account. */
export async function requestPasswordReset(email: string): Promise<void> {
  await requestApi('post', '/auth/password-reset', { body: { email } });
}

/** Sets the new password and signs the user in. */
export async function confirmPasswordReset(body: ConfirmPasswordResetRequest): Promise<void> {
  await startSession(await requestApi('post', '/auth/password-reset/confirm', { body }));
}

/** The server revokes the user's other sessions and keeps this one. */
export async function changePassword(body: ChangePasswordRequest): Promise<void> {
  await requestApi('post', '/me/password', { body });
}
