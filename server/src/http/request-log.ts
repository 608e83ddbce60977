import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/** Logs the operation instead of the URL, whose query holds coordinates and signatures. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          operation: response.locals.operationId as unknown,
          status: response.headersSent ? response.statusCode : null,
          code: response.locals.problemCode as unknown,
          duration_ms: Math.round(performance.now() - startTime),
        },
        'request',
      );
    });
    next();
  };
}
