import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { MapViewport } from '@/adapters';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { roundCoordinate } from '@/utils/geo';

/** About 2 km. */
const CITY_STEP_DEGREES = 0.02;
/** Below this zoom level the viewport spans several cities. */
const MIN_CITY_ZOOM = 9;

export function useNearestCityName(viewport: MapViewport | null): string | undefined {
  const isCitySized = viewport !== null && viewport.zoom >= MIN_CITY_ZOOM;
  const query = isCitySized ? roundCoordinate(viewport.center, CITY_STEP_DEGREES) : null;
  const { data } = useQuery({
    queryKey: queryKeys.cities({ nearestTo: query }),
    queryFn: query ? ({ signal }) => requestApi('get', '/cities', { query, signal }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return isCitySized ? data?.items[0]?.name : undefined;
}
