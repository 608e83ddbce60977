import type { QueryKey } from '@tanstack/react-query';

import { refetchAfterPendingRequests } from '@/services/map.service';

import { useEventStream } from '../useEventStream';
import { usePolling } from '../usePolling';

/**
 * Refetches the queries under `queryKey` on each event of the stream at `path`, and polls while
 * that stream is down. A null `path` stops both. Returns the refetch function.
 */
export function useLiveItem(path: string | null, queryKey: QueryKey): () => void {
  const refetchItem = () => void refetchAfterPendingRequests(queryKey);
  const streamState = useEventStream(path, { onEvent: refetchItem, onConnect: refetchItem });
  usePolling(streamState === 'down', refetchItem);

  return refetchItem;
}
