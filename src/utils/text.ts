import { z } from 'zod';

import { i18n } from '@/locales/i18n';

export interface TextLimits {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  name: { min: 1, max: 50 },
  description: { min: 10, max: 500 },
  note: { min: 1, max: 300 },
  password: { min: 8, max: 128 },
} satisfies Record<string, TextLimits>;

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Validates a text field against `limits` and outputs the normalized text. */
export function createTextSchema({ min, max }: TextLimits) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) >= min, {
      error: () =>
        min === 1 ? i18n.t('validation.required') : i18n.t('validation.tooShort', { min }),
    })
    .refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t('validation.tooLong', { max }),
    });
}

export const personNameSchema = createTextSchema(TEXT_LIMITS.name).refine(
  (name) => !name.includes('@'),
  { error: () => i18n.t('validation.nameWithAtSign') },
);
