import { skipToken, useQuery } from '@tanstack/react-query';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { Hotline } from '@/types/api.types';
import { useOfflineData } from './useOfflineData';
import { useRoundedPosition } from './useRoundedPosition';

const HOTLINE_STALE_TIME_MS = 60 * 60_000;

/** The hotline for the device's position, or the last one loaded. Undefined when none ever was. */
export function useCachedHotline(): Hotline | undefined {
  const position = useRoundedPosition();
  const query = useQuery({
    queryKey: queryKeys.hotline({ position }),
    queryFn: position
      ? ({ signal }) => requestApi('get', '/hotlines', { query: position, signal })
      : skipToken,
    staleTime: HOTLINE_STALE_TIME_MS,
  });
  return useOfflineData('hotline', query).data;
}
