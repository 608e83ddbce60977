import { readFile } from 'node:fs/promises';

interface DocumentedOperation {
  operationId: string;
  responses: Record<string, { content?: Record<string, unknown> }>;
}

const document: { paths: Record<string, Record<string, DocumentedOperation>> } = JSON.parse(
  await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Every operation of openapi.json. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, responses }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
    isStream: responses[200]?.content?.['text/event-stream'] !== undefined,
  })),
);
