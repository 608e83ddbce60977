import { createMarkersQuery, refetchMap, removeCachedItem } from '@/services/map.service';
import { queryClient } from '@/services/query-client';
import { queryKeys } from '@/services/query-keys';
import type { MapStreamEvent, Pin } from '@/types/api.types';
import type { BoundingBox } from '@/types/geo.types';
import type { MapQuery } from '@/types/map.types';
import { expandBoundingBox, expandToGrid, serializeBoundingBox } from '@/utils/geo';
import { NEARBY_RADIUS_METERS } from '@/utils/map-items';
import { applyPinEvent, matchesQuery } from '@/utils/map-pins';
import { useEventStream, type StreamState } from '../useEventStream';
import { usePolling } from '../usePolling';
import { useDelayedRefetch } from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;
/** A clustered viewport is large: it gets more events, and each query costs more. */
export const CLUSTERED_REFETCH_DELAY_MS = 3000;

/** Covers the nearby items outside `bounds` too, and needs no new connection after a short pan. */
function createStreamPath(bounds: BoundingBox): string {
  const nearbyBounds = expandBoundingBox(bounds, NEARBY_RADIUS_METERS);
  return `/reports/stream?bbox=${serializeBoundingBox(expandToGrid(nearbyBounds))}`;
}

/** Keeps the markers and cards of `query` current: by stream, or by polling while that is down. */
export function useMapStream(query: MapQuery | null, onNewPin: (pin: Pin) => void): StreamState {
  const scheduleMarkersRefetch = useDelayedRefetch(queryKeys.mapPins({}));
  const scheduleItemsRefetch = useDelayedRefetch(queryKeys.mapItems({}));
  const scheduleNearbyRefetch = useDelayedRefetch(queryKeys.mapNearby);

  function handleEvent(event: MapStreamEvent): void {
    if (!query) return;
    const { queryKey } = createMarkersQuery(query);
    const { data: markers, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
    const nextMarkers = markers && applyPinEvent(markers, event, query);
    const delayMs = markers?.clusters.length ? CLUSTERED_REFETCH_DELAY_MS : REFETCH_DELAY_MS;

    if (nextMarkers) queryClient.setQueryData(queryKey, nextMarkers);
    if (!nextMarkers || fetchStatus === 'fetching') scheduleMarkersRefetch(delayMs);
    if (event.event === 'pin_removed') removeCachedItem(event.data.id);

    const isOutsideQuery = event.event === 'pin_upserted' && !matchesQuery(event.data, query);
    const addedPinCount = nextMarkers ? nextMarkers.pins.length - markers.pins.length : null;
    // An event carries no card, so the list needs a request unless the event is irrelevant to it.
    if (!isOutsideQuery || addedPinCount !== 0) scheduleItemsRefetch(delayMs);
    if (isOutsideQuery) scheduleNearbyRefetch(delayMs);
    if (event.event === 'pin_upserted' && addedPinCount === 1) onNewPin(event.data);
  }

  const path = query && createStreamPath(query.bounds);
  const streamState = useEventStream(path, { onEvent: handleEvent, onConnect: refetchMap });
  usePolling(path !== null && streamState !== 'live', refetchMap);

  return streamState;
}
