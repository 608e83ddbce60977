import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { ProblemError } from '../../http/problem.js';
import type { PhotoSource } from './resize-photo.js';

/** `.ts` in the source tree and `.js` in the build. */
const ENTRY_URL = new URL(`resize-process.entry${extname(import.meta.url)}`, import.meta.url);
const PROCESS_TIMEOUT_MS = 45_000;

/**
 * `resizePhoto` to FULL_EDGE_PIXELS in a short-lived process. glibc keeps a decoder's peak memory
 * in every thread that has run one, and only an exit returns it.
 */
export function resizeInChildProcess(source: PhotoSource): Promise<Buffer | null> {
  return new Promise((resolve, reject) => {
    const rejectFailure = (cause: Error) => {
      reject(new ProblemError('service_unavailable', 'the resize process failed', { cause }));
    };
    const child = fork(ENTRY_URL, { serialization: 'advanced', timeout: PROCESS_TIMEOUT_MS });
    let reply: { content: Buffer | null } | undefined;
    child.on('message', (message: { content: Buffer | null }) => (reply = message));
    child.on('error', rejectFailure);
    child.on('close', (exitCode, signal) => {
      if (reply) resolve(reply.content);
      else rejectFailure(new Error(`no reply: exitCode=${exitCode} signal=${signal}`));
    });
    child.send(source);
  });
}
