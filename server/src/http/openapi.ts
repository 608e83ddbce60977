import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './common.schemas.js';
import type { Operation } from './operation.js';

function describeResponses(operation: Operation): RouteConfig['responses'] {
  const contentType = operation.responseContentType ?? 'application/json';
  const responses: RouteConfig['responses'] = {
    default: {
      description: 'Error',
      content: { 'application/problem+json': { schema: problemSchema } },
    },
  };
  for (const [status, schema] of Object.entries(operation.responses)) {
    responses[status] = {
      description: STATUS_CODES[status] ?? status,
      ...(schema && { content: { [contentType]: { schema } } }),
    };
  }
  return responses;
}

function describeOperation(operation: Operation): RouteConfig {
  const { operationId, method, path, summary, access, params, query, body } = operation;
  const bodyContentType = operation.bodyContentType ?? 'application/json';
  return {
    operationId,
    method,
    path,
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyContentType]: { schema: body } } },
    },
    responses: describeResponses(operation),
  };
}

export function createOpenApiDocument(operations: readonly Operation[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const operation of operations) registry.registerPath(describeOperation(operation));
  return new OpenApiGeneratorV31(registry.definitions, {
    sortComponents: 'alphabetically',
  }).generateDocument({ openapi: '3.1.0', info: { title: 'Pawflare API', version: '1.0.0' } });
}
