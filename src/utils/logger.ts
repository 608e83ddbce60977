import { ApiError } from './api-error';

/** Handles the rejection of work that no screen awaits. API failures are routine and are retried. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) console.error(error);
}
