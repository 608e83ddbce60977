import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { routes } from '../../src/routes.js';

test('serves exactly the operations of openapi.json', () => {
  const documentedIds = Object.values(openApiDocument.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .map(({ operationId }) => operationId);

  expect(routes.map(({ operation }) => operation.operationId).sort()).toEqual(documentedIds.sort());
});
