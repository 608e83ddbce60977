import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createFrame,
  endEventStream,
  HEARTBEAT_INTERVAL_MS,
  MAX_BUFFERED_BYTES,
  startEventStream,
  writeFrame,
} from '../../src/events/sse.js';

const LARGE_FRAME = createFrame('filler', { text: 'x'.repeat(32 * 1024) });
/** Far beyond the kernel's socket buffers. */
const MAX_FRAME_COUNT = 4000;

/** Returns both ends of a stream. The client reads nothing until the test makes it. */
async function connectStream() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const request = get({ host: '127.0.0.1', port: server.address().port, agent: false });
  onTestFinished(() => {
    request.destroy();
    server.close();
  });
  const [, response] = await once(server, 'request');
  startEventStream(response);
  const [client] = await once(request, 'response');
  return { response, client };
}

async function writeFramesUntil(response, isDone) {
  let peakBufferedBytes = 0;
  for (let count = 0; count < MAX_FRAME_COUNT && !isDone(); count++) {
    writeFrame(response, LARGE_FRAME);
    peakBufferedBytes = Math.max(peakBufferedBytes, response.writableLength);
    await setImmediate();
  }
  return peakBufferedBytes;
}

describe('the SSE writer', () => {
  it('keeps line breaks in data inside one frame', () => {
    expect(createFrame('notification', { body: 'a\n\nevent: b' }).toString()).toBe(
      'event: notification\ndata: {"body":"a\\n\\nevent: b"}\n\n',
    );
  });

  it('sends a comment at once and at each heartbeat interval', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { response, client } = await connectStream();

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    endEventStream(response);

    expect((await client.toArray()).join('')).toBe(':\n\n'.repeat(3));
  });

  it('drops a client that stops reading, with a bounded buffer', async () => {
    const { response } = await connectStream();

    const peakBufferedBytes = await writeFramesUntil(response, () => response.destroyed);

    expect(response.destroyed).toBe(true);
    expect(peakBufferedBytes).toBeLessThan(MAX_BUFFERED_BYTES + 2 * LARGE_FRAME.length);
  });

  it('ends a stream without waiting for a client that stopped reading', async () => {
    const { response } = await connectStream();
    await writeFramesUntil(response, () => response.writableLength > 3 * LARGE_FRAME.length);

    endEventStream(response);

    expect(response.destroyed).toBe(true);
  });
});
