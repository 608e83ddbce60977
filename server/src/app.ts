import express, { type Express } from 'express';
import type { AppContext } from './context.js';
import { createErrorHandler } from './http/error-handler.js';
import { ProblemError } from './http/problem.js';
import { createRequestLog } from './http/request-log.js';
import { registerRoutes } from './http/router.js';
import { routes } from './routes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.config.trustedProxyCount);
  app.use(createRequestLog(context.logger));
  registerRoutes(app, context, routes);
  app.use(() => {
    throw new ProblemError('not_found', 'no operation has this method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
