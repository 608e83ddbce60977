import { useEffect, useEffectEvent, useState } from 'react';
import type { StreamEvent } from '@/services/event-stream';
import { openForegroundStream } from '@/services/foreground-stream';

export type StreamState = 'connecting' | 'live' | 'down';

interface StreamHandlers<TEvent> {
  onEvent(event: TEvent): void;
  /** Called on every connection, the first included. Refetch here: events are not replayed. */
  onConnect?(): void;
}

/**
 * Listens to the stream at `path`, which includes the query string; null closes it. A change of
 * `path` keeps the previous state until the new connection succeeds or fails.
 */
export function useEventStream<TEvent extends StreamEvent>(
  path: string | null,
  handlers: StreamHandlers<TEvent>,
): StreamState {
  const [state, setState] = useState<StreamState>('connecting');
  const handleEvent = useEffectEvent((event: TEvent) => handlers.onEvent(event));
  const handleConnect = useEffectEvent(() => handlers.onConnect?.());

  useEffect(() => {
    if (path === null) return;
    return openForegroundStream<TEvent>(path, {
      onEvent: (event) => handleEvent(event),
      onConnect() {
        setState('live');
        handleConnect();
      },
      onDisconnect: () => setState('down'),
    });
  }, [path]);

  return path === null ? 'connecting' : state;
}
