import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { Coordinate } from '@/types/geo.types';

/** Searches by `name`; without one, lists the cities nearest to `origin`. Idle without either. */
export function useCitySearch(name: string, origin: Coordinate | null) {
  const query = name ? { q: name } : origin && { lat: origin.lat, lng: origin.lng };
  return useQuery({
    queryKey: queryKeys.cities(query ?? {}),
    queryFn: query ? ({ signal }) => requestApi('get', '/cities', { query, signal }) : skipToken,
    placeholderData: keepPreviousData,
  });
}
