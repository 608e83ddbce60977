import { readdir, writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.js';
import type { Operation } from '../src/http/operation.js';

const MODULES_URL = new URL('../src/modules/', import.meta.url);
const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

function isOperation(value: unknown): value is Operation {
  return typeof value === 'object' && value !== null && 'operationId' in value;
}

const filePaths = await readdir(MODULES_URL, { recursive: true });
const operations: Operation[] = [];
for (const filePath of filePaths.filter((path) => path.endsWith('.schemas.ts')).sort()) {
  const moduleExports = (await import(new URL(filePath, MODULES_URL).href)) as object;
  operations.push(...Object.values(moduleExports).filter(isOperation));
}
await writeFile(OUTPUT_URL, `${JSON.stringify(createOpenApiDocument(operations), null, 2)}\n`);
