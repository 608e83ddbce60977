import { i18n } from '@/locales/i18n';
import { toApiError, type ErrorCode } from './api-error';

/** A code that a newer server introduced gets the generic text. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t([`errors:${code as ErrorCode}`, 'errors:unknown']);
}

/** The text that users see for any thrown value. A problem's `detail` is never shown. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}
