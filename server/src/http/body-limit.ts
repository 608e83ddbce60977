import type { IncomingMessage } from 'node:http';
import { ProblemError } from './problem.js';

/** Once a response is sent, Node stops reporting a disconnect, which a parser needs to clean up. */
function forwardDisconnect(request: IncomingMessage): void {
  const { socket } = request;
  const destroyRequest = () => request.destroy();
  socket.once('close', destroyRequest);
  request.once('end', () => socket.off('close', destroyRequest));
}

/**
 * Runs `readBody`, and rejects as soon as the body is known to exceed `maxBytes`. The body parsers
 * enforce their limits too, but report them only after the client has sent everything.
 */
export function readBodyWithinLimit(
  request: IncomingMessage,
  maxBytes: number,
  readBody: () => Promise<unknown>,
): Promise<unknown> {
  const createProblem = () =>
    new ProblemError('payload_too_large', `body must not exceed ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes) return Promise.reject(createProblem());

  return new Promise((resolve, reject) => {
    readBody().then(resolve, reject);
    let receivedBytes = 0;
    request.on('data', function countChunk(chunk: Buffer) {
      receivedBytes += chunk.length;
      if (receivedBytes <= maxBytes) return;
      request.off('data', countChunk);
      forwardDisconnect(request);
      reject(createProblem());
    });
  });
}
