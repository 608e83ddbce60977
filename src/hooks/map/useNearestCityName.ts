import { skipToken, useQuery } from '@tanstack/react-query';
import type { MapViewport } from '@/adapters';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { roundCoordinate } from '@/utils/geo';
import { useOfflineData } from '../useOfflineData';

/** About 2 km. */
const CITY_STEP_DEGREES = 0.02;
/** Below this zoom level the viewport spans several cities. */
const MIN_CITY_ZOOM = 9;

/** The last known name stays while the next one loads, and offline. */
export function useNearestCityName(viewport: MapViewport | null): string | undefined {
  const isCitySized = viewport !== null && viewport.zoom >= MIN_CITY_ZOOM;
  const query = isCitySized ? roundCoordinate(viewport.center, CITY_STEP_DEGREES) : null;
  const result = useQuery({
    queryKey: queryKeys.cities({ nearestTo: query }),
    queryFn: query ? ({ signal }) => requestApi('get', '/cities', { query, signal }) : skipToken,
    staleTime: Infinity,
  });
  const stored = useOfflineData('nearestCity', result);
  return isCitySized ? stored.data?.items[0]?.name : undefined;
}
