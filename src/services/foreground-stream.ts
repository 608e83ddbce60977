import { focusManager, onlineManager } from '@tanstack/react-query';
import { connectEventStream, type StreamEvent, type StreamListeners } from './event-stream';

/**
 * Like `connectEventStream`, but only in the foreground, because the system suspends sockets in the
 * background. A change of network also replaces the connection, whose socket no longer works.
 */
export function openForegroundStream<TEvent extends StreamEvent>(
  path: string,
  listeners: StreamListeners<TEvent>,
): () => void {
  const connect = () => (focusManager.isFocused() ? connectEventStream(path, listeners) : null);
  let disconnect = connect();

  function reconnect(): void {
    disconnect?.();
    listeners.onDisconnect?.();
    disconnect = connect();
  }

  const unsubscribeFocus = focusManager.subscribe(reconnect);
  const unsubscribeOnline = onlineManager.subscribe(reconnect);
  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
    disconnect?.();
  };
}
