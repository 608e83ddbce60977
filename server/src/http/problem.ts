/** HTTP status of each stable error code. The app maps these codes to its own text. */
export const PROBLEM_STATUS_BY_CODE = {
  invalid_input: 400,
  media_not_found: 400,
  invalid_reset_code: 400,
  invalid_token: 401,
  invalid_credentials: 401,
  forbidden: 403,
  account_suspended: 403,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  invalid_state: 409,
  claim_not_allowed: 409,
  mail_not_configured: 409,
  already_processed: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS_BY_CODE;

interface ProblemOptions {
  /** Validation messages by field name. */
  errors?: Record<string, string[]>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure, sent to the client as an RFC 9457 problem document. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly errors: Record<string, string[]> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ProblemCode, detail: string, options: ProblemOptions = {}) {
    super(detail, { cause: options.cause });
    this.name = 'ProblemError';
    this.code = code;
    this.status = PROBLEM_STATUS_BY_CODE[code];
    this.errors = options.errors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
