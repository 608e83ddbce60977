import { z } from 'zod';
import { limitCodePoints, storableStringSchema } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { personNameSchema, userSchema } from '../users/users.schemas.js';

export const emailSchema = storableStringSchema
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254)
  .regex(z.regexes.unicodeEmail, 'must be an e-mail address');

export const passwordSchema = limitCodePoints(storableStringSchema.normalize('NFC'), 8, 128);

/** A password to verify: a wrong length is a failed match, not invalid input. */
export const attemptedPasswordSchema = storableStringSchema.normalize('NFC').min(1).max(512);

export const sessionSchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

const refreshTokenRequestSchema = z
  .object({ refresh_token: z.string().min(1).max(512) })
  .meta({ id: 'RefreshTokenRequest' });

export const signUpOperation = defineOperation({
  operationId: 'signUp',
  method: 'post',
  path: '/auth/signup',
  summary: 'Create an account',
  access: 'public',
  body: z
    .object({
      email: emailSchema,
      password: passwordSchema,
      first_name: personNameSchema,
      last_name: personNameSchema,
    })
    .meta({ id: 'SignUpRequest' }),
  responses: { 201: sessionSchema },
});

export const signInOperation = defineOperation({
  operationId: 'signIn',
  method: 'post',
  path: '/auth/login',
  summary: 'Start a session',
  access: 'public',
  body: z
    .object({ email: emailSchema, password: attemptedPasswordSchema })
    .meta({ id: 'SignInRequest' }),
  responses: { 200: sessionSchema },
});

export const refreshSessionOperation = defineOperation({
  operationId: 'refreshSession',
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: refreshTokenRequestSchema,
  responses: { 200: sessionSchema },
});

export const signOutOperation = defineOperation({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/logout',
  summary: 'Revoke a session and remove its device',
  access: 'public',
  body: refreshTokenRequestSchema,
  responses: { 204: null },
});
