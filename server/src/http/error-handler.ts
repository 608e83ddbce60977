import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/database-errors.js';
import type { Logger } from '../logger.js';
import { ProblemError } from './problem.js';
import { sendJson } from './send-json.js';

/** Express and its body parser mark a client's fault with a 4xx `status`. */
function isClientError(error: unknown): boolean {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500;
}

function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) {
    return new ProblemError('invalid_input', 'the URL or the JSON body is malformed');
  }
  if (isForeignKeyViolation(error)) {
    return new ProblemError('not_found', 'a referenced item was deleted during the request');
  }
  if (isDatabaseUnavailable(error)) {
    return new ProblemError('service_unavailable', 'the database is unavailable', { cause: error });
  }
  return new ProblemError('internal_error', 'unexpected server error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const { status, code, message, errors, retryAfterSeconds, cause } = convertToProblem(error);
    response.locals.problemCode = code;
    if (status >= 500) {
      logger.error({ operation: response.locals.operationId as unknown, err: cause }, message);
    }
    if (response.headersSent) {
      // Express's own handler closes the connection.
      next(error);
      return;
    }
    if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    const title = STATUS_CODES[status];
    const problem = { type: 'about:blank', title, status, code, detail: message, errors };
    sendJson(response, status, problem, 'application/problem+json');
  };
}
