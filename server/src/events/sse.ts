import type { ServerResponse } from 'node:http';

/** Bytes that may wait in this process for one client, beyond the kernel's socket buffer. */
export const MAX_BUFFERED_BYTES = 256 * 1024;

/** Below the idle timeouts of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

const HEARTBEAT_FRAME = Buffer.from(':\n\n');

/** A frame is encoded once and shared by all of its recipients. */
export function createFrame(eventName: string, data: object = {}): Buffer {
  return Buffer.from(`event: ${eventName}\ndata: ${JSON.stringify(data)}\n\n`);
}

export function startEventStream(response: ServerResponse): void {
  response.writeHead(200, {
    'Content-Type': 'text/event-stream; charset=utf-8',
    'Cache-Control': 'no-store, no-transform',
    // Turns off nginx's response buffering.
    'X-Accel-Buffering': 'no',
  });
  response.write(HEARTBEAT_FRAME);
  // One timer per stream spreads the writes; a shared timer would stall the process in bursts.
  const heartbeatTimer = setInterval(() => {
    writeFrame(response, HEARTBEAT_FRAME);
  }, HEARTBEAT_INTERVAL_MS);
  response.on('close', () => {
    clearInterval(heartbeatTimer);
  });
}

/** Disconnects a client that has stopped reading; it refetches when it reconnects. */
export function writeFrame(response: ServerResponse, frame: Buffer): void {
  if (response.writableEnded) return;
  if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
  else response.write(frame);
}

/** Drops the connection if the stream has not started, or if its client has stopped reading. */
export function endEventStream(response: ServerResponse): void {
  if (!response.headersSent || response.writableNeedDrain) response.destroy();
  else response.end();
}
