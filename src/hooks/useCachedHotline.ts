import { skipToken, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { useLocationStore } from '@/stores/location.store';
import { usePreferences } from '@/stores/preferences.store';
import type { Hotline } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { useOfflineData } from './useOfflineData';

const HOTLINE_STALE_TIME_MS = 60 * 60_000;

/** Rounds to about 1 km, so that walking causes few requests. */
function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** The hotline for the device's position, or the last one loaded. Undefined when none ever was. */
export function useCachedHotline(): Hotline | undefined {
  const { city } = usePreferences();
  const position = useLocationStore(
    useShallow(({ latestFix }) => {
      const coordinate = latestFix ?? city;
      return coordinate && roundCoordinate(coordinate);
    }),
  );
  const query = useQuery({
    queryKey: queryKeys.hotline({ position }),
    queryFn: position
      ? ({ signal }) => requestApi('get', '/hotlines', { query: position, signal })
      : skipToken,
    staleTime: HOTLINE_STALE_TIME_MS,
  });
  return useOfflineData('hotline', query).data;
}
