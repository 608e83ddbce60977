import type { Request } from 'express';
import { languageSchema, type Language } from './common.schemas.js';

/** The supported language that `Accept-Language` prefers, or English. */
export function getRequestLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...languageSchema.options));
}
