import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import { NEED_TYPES } from '@/stores/stored.schemas';
import { createTextSchema, TEXT_LIMITS } from '@/utils/text';

export const reportFieldsSchema = z.object({
  need: z.enum(NEED_TYPES, { error: () => i18n.t('compose:report.needRequired') }),
  description: createTextSchema(TEXT_LIMITS.description),
  is_emergency: z.boolean(),
});

export const lostPetFieldsSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.name),
  species: createTextSchema(TEXT_LIMITS.name),
  description: createTextSchema(TEXT_LIMITS.description),
  contact_note: createTextSchema(TEXT_LIMITS.note),
});

export const noteFieldsSchema = z.object({ note: createTextSchema(TEXT_LIMITS.note) });

export type ReportValues = z.infer<typeof reportFieldsSchema>;
export type LostPetValues = z.infer<typeof lostPetFieldsSchema>;
export type NoteValues = z.infer<typeof noteFieldsSchema>;
