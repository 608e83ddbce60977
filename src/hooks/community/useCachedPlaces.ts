import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOfflineData } from '@/hooks/useOfflineData';
import { useRoundedPosition } from '@/hooks/useRoundedPosition';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { limitPlacesPerKind, PLACE_RADIUS_METERS } from '@/utils/places';

/** Covers the distance between the position and its rounded value. */
const RADIUS_MARGIN_METERS = 1000;
const STALE_TIME_MS = 60 * 60_000;
/** Keeps the stored list below the offline cache's size limit. */
const STORED_COUNT_PER_KIND = 200;

/** The places around the device's position or chosen city, or the last ones loaded. */
export function useCachedPlaces() {
  const center = useRoundedPosition();
  const radius = PLACE_RADIUS_METERS + RADIUS_MARGIN_METERS;
  const query = useQuery({
    queryKey: queryKeys.places({ center }),
    queryFn: center
      ? ({ signal }) => requestApi('get', '/places', { query: { ...center, radius }, signal })
      : skipToken,
    staleTime: STALE_TIME_MS,
  });

  const loadedPlaces = query.data?.items;
  const placesToStore = useMemo(
    () => loadedPlaces && limitPlacesPerKind(loadedPlaces, STORED_COUNT_PER_KIND),
    [loadedPlaces],
  );
  const stored = useOfflineData('places', {
    data: placesToStore,
    dataUpdatedAt: query.dataUpdatedAt,
  });
  return { places: loadedPlaces ?? stored.data, updatedAt: stored.updatedAt, query };
}
