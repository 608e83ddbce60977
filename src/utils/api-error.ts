import { isAxiosError } from 'axios';
import type { Problem } from '@/types/api.types';

/** The server's problem codes, plus the failures that the app detects itself. */
export type ErrorCode =
  Problem['code'] | 'no_connection' | 'session_ended' | 'photo_missing' | 'unknown';

interface ApiErrorOptions {
  status?: number;
  retryAfterMs?: number | null;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = options.status ?? null;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

/** Reads the delta-seconds form of `Retry-After`, which is the form that the API sends. */
function parseRetryAfter(header: unknown): number | null {
  const seconds = Number(header);
  return seconds > 0 ? seconds * 1000 : null;
}

/** A reverse proxy answers without a problem document, so only its status is known. */
function inferErrorCode(status: number): ErrorCode {
  if (status === 413) return 'payload_too_large';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'service_unavailable' : 'unknown';
}

export function createResponseError(
  status: number,
  problem: Partial<Problem> | null,
  retryAfterHeader: unknown,
): ApiError {
  const code = problem?.code ?? inferErrorCode(status);
  return new ApiError(code, problem?.detail ?? `HTTP ${status}`, {
    status,
    retryAfterMs: parseRetryAfter(retryAfterHeader),
  });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Problem> | null>(error)) {
    return new ApiError('unknown', String(error), { cause: error });
  }
  if (!error.response) return new ApiError('no_connection', error.message);
  const { status, data, headers } = error.response;
  return createResponseError(status, data, headers['retry-after']);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the request failed or timed out without a response. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'no_connection');
}
