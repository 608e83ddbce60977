import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { personNameSchema, TEXT_LIMITS } from './text';

export const RESET_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .refine((email) => email.length <= MAX_EMAIL_LENGTH && z.regexes.unicodeEmail.test(email), {
    error: () => i18n.t('auth:validation.email'),
  });

const currentPasswordSchema = z
  .string()
  .min(1, { error: () => i18n.t('auth:validation.password') });

// Unlike other text, a password is not trimmed.
const countCodePoints = (password: string) => Array.from(password.normalize('NFC')).length;

const newPasswordSchema = z
  .string()
  .refine((password) => countCodePoints(password) >= TEXT_LIMITS.password.min, {
    error: () => i18n.t('validation.tooShort', TEXT_LIMITS.password),
  })
  .refine((password) => countCodePoints(password) <= TEXT_LIMITS.password.max, {
    error: () => i18n.t('validation.tooLong', TEXT_LIMITS.password),
  });

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const fullNameSchema = z.object({
  first_name: personNameSchema,
  last_name: personNameSchema,
});

export const signUpSchema = fullNameSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
  hasAcceptedRules: z.boolean().refine(Boolean, { error: () => i18n.t('auth:validation.rules') }),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), {
      error: () => i18n.t('auth:validation.code', { length: RESET_CODE_LENGTH }),
    }),
  new_password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema,
});
