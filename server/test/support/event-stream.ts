import { createParser } from 'eventsource-parser';
import { onTestFinished, vi } from 'vitest';
import type { TestUser } from './test-user.js';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

export interface StreamEvent {
  event: string;
  data: Record<string, unknown>;
}

/** Opens an SSE stream that collects its events until the test ends. */
export async function openEventStream(
  { url }: { url: string },
  user: Pick<TestUser, 'createAccessToken'>,
  path: string,
) {
  const abortController = new AbortController();
  const close = () => {
    abortController.abort();
  };
  onTestFinished(close);
  const response = await fetch(url + path, {
    headers: { Authorization: `Bearer ${user.createAccessToken()}` },
    signal: abortController.signal,
  });

  const events: StreamEvent[] = [];
  const parser = createParser({
    onEvent: ({ event = '', data }) =>
      events.push({ event, data: JSON.parse(data) as StreamEvent['data'] }),
  });
  async function readBody(): Promise<void> {
    const sink = new WritableStream<string>({ write: parser.feed });
    await response.body?.pipeThrough(new TextDecoderStream()).pipeTo(sink);
  }

  return {
    status: response.status,
    headers: response.headers,
    events,
    /** Resolves when either side ends the stream. */
    closed: readBody().catch(() => undefined),
    close,
    /** Resolves with all events once there are at least `count`. Events arrive in commit order. */
    async waitForEvents(count: number): Promise<StreamEvent[]> {
      await vi.waitUntil(() => events.length >= count, WAIT_OPTIONS);
      return events;
    },
  };
}
