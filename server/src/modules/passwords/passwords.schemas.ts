import { z } from 'zod';
import { defineOperation } from '../../http/operation.js';
import {
  attemptedPasswordSchema,
  emailSchema,
  passwordSchema,
  sessionSchema,
} from '../auth/auth.schemas.js';

export const changePasswordOperation = defineOperation({
  operationId: 'changePassword',
  method: 'post',
  path: '/me/password',
  summary: "Change the caller's password and revoke the other sessions",
  access: 'user',
  body: z
    .object({ current_password: attemptedPasswordSchema, new_password: passwordSchema })
    .meta({ id: 'ChangePasswordRequest' }),
  responses: { 204: null },
});

export const requestPasswordResetOperation = defineOperation({
  operationId: 'requestPasswordReset',
  method: 'post',
  path: '/auth/password-reset',
  summary: 'Send a reset code, without revealing whether the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
  responses: { 204: null },
});

export const confirmPasswordResetOperation = defineOperation({
  operationId: 'confirmPasswordReset',
  method: 'post',
  path: '/auth/password-reset/confirm',
  summary: 'Set a new password with a reset code and start a session',
  access: 'public',
  body: z
    .object({
      email: emailSchema,
      code: z.string().regex(/^\d{6}$/),
      new_password: passwordSchema,
    })
    .meta({ id: 'ConfirmPasswordResetRequest' }),
  responses: { 200: sessionSchema },
});
