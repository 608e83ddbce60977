import { promisify } from 'node:util';
import { json, type Express, type RequestHandler } from 'express';
import type { AppContext } from '../context.js';
import { createReadLimiter, type ReadLimiter } from '../modules/rate-limits/read-limiter.js';
import { assertAccess, authenticateUser } from './authentication.js';
import { readBodyWithinLimit } from './body-limit.js';
import type { Route } from './route.js';
import { sendJson } from './send-json.js';
import { parseInput } from './validation.js';

const MAX_JSON_BODY_BYTES = 32 * 1024;

const readJsonBody = promisify(json({ limit: MAX_JSON_BODY_BYTES, inflate: false }));

function createRequestHandler(
  context: AppContext,
  route: Route,
  consumeRead: ReadLimiter,
): RequestHandler {
  const { operation } = route;
  const jsonBodySchema = operation.bodyContentType ? undefined : operation.body;
  return async (request, response) => {
    response.locals.operationId = operation.operationId;
    let user = null;
    if (operation.access !== 'public') {
      user = await authenticateUser(context, request.headers.authorization);
      assertAccess(user, operation.access);
      if (operation.method === 'get') consumeRead(user.id);
    }
    if (jsonBodySchema) {
      await readBodyWithinLimit(request, MAX_JSON_BODY_BYTES, () =>
        readJsonBody(request, response),
      );
    }

    const result = await route.handler({
      context,
      user,
      params: parseInput('params', operation.params, request.params),
      query: parseInput('query', operation.query, request.query),
      body: parseInput('body', jsonBodySchema, request.body),
      request,
      response,
    });
    if (operation.responseContentType || !result) return;
    if (result.body === undefined) response.status(result.status).end();
    else sendJson(response, result.status, result.body);
  };
}

function countPathParameters(route: Route): number {
  return route.operation.path.split('{').length - 1;
}

export function registerRoutes(app: Express, context: AppContext, routes: readonly Route[]): void {
  const consumeRead = createReadLimiter(context.clock);
  // Literal paths come first, so that `/reports/{id}` does not capture `/reports/stream`.
  for (const route of routes.toSorted((a, b) => countPathParameters(a) - countPathParameters(b))) {
    const { method, path } = route.operation;
    app[method](
      path.replace(/\{(\w+)\}/g, ':$1'),
      createRequestHandler(context, route, consumeRead),
    );
  }
}
