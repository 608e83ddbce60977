import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;

/** Polls on the real event loop, so that it also works while Jest's timers are faked. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!condition()) {
    if (performance.now() > deadline) throw new Error(`Condition was not met: ${condition}`);
    await setImmediate();
  }
}
