import type { Language } from '../../../http/common.schemas.js';
import type { Documents } from './documents.types.js';
import { englishDocuments } from './en.js';
import { spanishDocuments } from './es.js';
import { turkishDocuments } from './tr.js';

export const DOCUMENTS_BY_LANGUAGE: Record<Language, Documents> = {
  en: englishDocuments,
  es: spanishDocuments,
  tr: turkishDocuments,
};
