import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createMarkersQuery } from '@/services/map.service';
import type { Cluster } from '@/types/api.types';
import type { MapQuery } from '@/types/map.types';
import { matchesFilter } from '@/utils/map-pins';
import { useOfflineData } from '../useOfflineData';
import { useLatestError } from '../useLatestError';
import { useUnexpiredItems } from './useUnexpiredItems';

const NO_CLUSTERS: Cluster[] = [];

/** The previous or stored markers stay on the map until those of `query` have loaded. */
export function useMapMarkers(query: MapQuery | null) {
  const result = useQuery(createMarkersQuery(query));
  const stored = useOfflineData('pins', result);
  const markers = result.data ?? stored.data;
  const filter = query?.filter ?? 'all';
  const matchingPins = useMemo(
    () => markers?.pins.filter((pin) => matchesFilter(pin, filter)) ?? [],
    [markers, filter],
  );

  return {
    pins: useUnexpiredItems(matchingPins),
    clusters: markers?.clusters ?? NO_CLUSTERS,
    error: useLatestError(result),
  };
}
