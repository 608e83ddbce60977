import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { createTextSchema, TEXT_LIMITS } from './text';

export const FLAG_REASONS = [
  'spam',
  'false_report',
  'scam',
  'harassment',
  'cruelty',
  'other',
] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];

export const flagFormSchema = z.object({
  reason: z.enum(FLAG_REASONS, { error: () => i18n.t('safety:flag.reasonRequired') }),
  // The API rejects an empty comment, so it is omitted.
  comment: createTextSchema({ ...TEXT_LIMITS.note, min: 0 }).transform((text) => text || undefined),
});

/** The API accepts any text as `reason`. Text outside `FLAG_REASONS` is returned unchanged. */
export function formatFlagReason(reason: string): string {
  const knownReason = FLAG_REASONS.find((candidate) => candidate === reason);
  return knownReason ? i18n.t(`safety:reasons.${knownReason}.name`) : reason;
}
