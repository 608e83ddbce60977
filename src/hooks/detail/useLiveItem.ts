import { focusManager, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchAfterPendingRequests } from '@/services/map.service';

import { useEventStream } from '../useEventStream';

const POLL_INTERVAL_MS = 15_000;

/**
 * Refetches the queries under `queryKey` on each event of the stream at `path`, and polls while
 * that stream is down. A null `path` stops both. Returns the refetch function.
 */
export function useLiveItem(path: string | null, queryKey: QueryKey): () => void {
  const refetchItem = () => void refetchAfterPendingRequests(queryKey);
  const streamState = useEventStream(path, { onEvent: refetchItem, onConnect: refetchItem });
  const pollItem = useEffectEvent(() => {
    if (focusManager.isFocused()) refetchItem();
  });

  useEffect(() => {
    if (streamState !== 'down') return;
    const timer = setInterval(() => pollItem(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [streamState]);

  return refetchItem;
}
