import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOfflineData } from '@/hooks/useOfflineData';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { useLocationStore } from '@/stores/location.store';
import { usePreferences } from '@/stores/preferences.store';
import { roundCoordinate } from '@/utils/geo';
import { limitPlacesPerKind, PLACE_RADIUS_METERS } from '@/utils/places';

/** About 1 km, so that walking causes few requests. */
const POSITION_STEP_DEGREES = 0.01;
/** Covers the distance between the position and its rounded value. */
const RADIUS_MARGIN_METERS = 1000;
const STALE_TIME_MS = 60 * 60_000;
/** Keeps the stored list below the offline cache's size limit. */
const STORED_COUNT_PER_KIND = 200;

/** The places around the device's position or chosen city, or the last ones loaded. */
export function useCachedPlaces() {
  const { city } = usePreferences();
  const center = useLocationStore(
    useShallow(({ latestFix }) => {
      const coordinate = latestFix ?? city;
      return coordinate && roundCoordinate(coordinate, POSITION_STEP_DEGREES);
    }),
  );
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
