import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { ApiError, createResponseError, toApiError } from '@/utils/api-error';
import { calculateRetryDelay } from '@/utils/backoff';
import { logUnexpectedError } from '@/utils/logger';
import { sendAuthenticated } from './authentication';
import { createRequestHeaders } from './http-client';
import { getAdapters } from './service-adapters';

/** Native sockets never time out, so a connection is dead after two missed heartbeats. */
export const STREAM_IDLE_TIMEOUT_MS = 60_000;
const RECONNECT_BACKOFF = { minDelayMs: 1000, maxDelayMs: 30_000 };
/** A connection that lasts this long resets the backoff. */
const STABLE_CONNECTION_MS = 5000;

export interface StreamEvent {
  event: string;
  data: unknown;
}

export interface StreamListeners<TEvent extends StreamEvent> {
  onEvent(event: TEvent): void;
  /** Events are not replayed: whatever happened before this call must be refetched. */
  onConnect(): void;
  onDisconnect?(): void;
}

async function requestStream(path: string, accessToken: string, signal: AbortSignal) {
  const response = await fetch(getAdapters().apiBaseUrl + path, {
    headers: { ...createRequestHeaders(accessToken), Accept: 'text/event-stream' },
    signal,
  });
  if (response.ok && response.body) return response.body;
  const problem = await response.json().catch(() => null);
  throw createResponseError(response.status, problem, response.headers.get('retry-after'));
}

/** Settles when the connection ends, for whatever reason. */
async function readStream<TEvent extends StreamEvent>(
  path: string,
  listeners: StreamListeners<TEvent>,
  abortController: AbortController,
): Promise<void> {
  const { signal } = abortController;
  const startIdleTimer = () => setTimeout(() => abortController.abort(), STREAM_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  signal.addEventListener('abort', () => clearTimeout(idleTimer));

  const parser = createParser({
    onEvent({ event, data }) {
      // A listener's failure must not end the connection, or be mistaken for a network error.
      try {
        if (!signal.aborted) listeners.onEvent({ event, data: JSON.parse(data) } as TEvent);
      } catch (error) {
        logUnexpectedError(error);
      }
    },
  });
  const decoder = new TextDecoder();
  const body = await sendAuthenticated((accessToken) => requestStream(path, accessToken, signal));
  const reader = body.getReader();
  if (!signal.aborted) listeners.onConnect();
  while (!signal.aborted) {
    const { done, value } = await reader.read();
    if (done || signal.aborted) return;
    clearTimeout(idleTimer);
    idleTimer = startIdleTimer();
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps a Server-Sent Events stream connected until the returned function is called. */
export function connectEventStream<TEvent extends StreamEvent>(
  path: string,
  listeners: StreamListeners<TEvent>,
): () => void {
  let abortController: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  async function connect(): Promise<void> {
    abortController = new AbortController();
    const startedAt = Date.now();
    const error = await readStream(path, listeners, abortController).catch(toApiError);
    abortController.abort();
    if (isClosed) return;
    listeners.onDisconnect?.();
    failureCount = Date.now() - startedAt >= STABLE_CONNECTION_MS ? 1 : failureCount + 1;
    // Jitter spreads the reconnections that follow a server restart.
    const backoffMs =
      calculateRetryDelay(failureCount, RECONNECT_BACKOFF) * (1 - Math.random() / 2);
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    if (!isClosed) reconnectTimer = setTimeout(connect, Math.max(backoffMs, retryAfterMs ?? 0));
  }

  void connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    abortController.abort();
  };
}
