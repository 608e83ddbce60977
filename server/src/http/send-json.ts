import type { ServerResponse } from 'node:http';
import { SerializedJson } from './route.js';

/** Unlike `res.json`, skips content negotiation and the ETag, which uncacheable data cannot use. */
export function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown,
  contentType = 'application/json; charset=utf-8',
): void {
  const text = body instanceof SerializedJson ? body.text : JSON.stringify(body);
  response.writeHead(status, {
    'Content-Type': contentType,
    'Content-Length': Buffer.byteLength(text),
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  response.end(text);
}
