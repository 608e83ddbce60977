import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { ReportCard } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { calculateDistanceMeters, createBoundingBox, serializeBoundingBox } from '@/utils/geo';

export const DUPLICATE_RADIUS_METERS = 100;

export interface NearbyReport {
  report: ReportCard;
  distanceMeters: number;
}

/** The open reports around `center`, nearest first. Empty while loading, offline or on an error. */
export function useNearbyReports(center: Coordinate): NearbyReport[] {
  const isOnline = useIsOnline();
  const bbox = serializeBoundingBox(createBoundingBox(center, DUPLICATE_RADIUS_METERS));
  const query = { bbox, lat: center.lat, lng: center.lng, kind: 'report' } as const;
  const { data } = useQuery({
    queryKey: queryKeys.nearbyReports(query),
    queryFn: ({ signal }) => requestApi('get', '/map/items', { query, signal }),
    enabled: isOnline,
    // The previous list stays while the pin moves; the filter below drops what is out of range.
    placeholderData: keepPreviousData,
  });
  if (!isOnline || !data) return [];

  return data.items
    .filter((item) => item.kind === 'report')
    .filter((report) => report.status === 'open')
    .map((report) => ({ report, distanceMeters: calculateDistanceMeters(center, report) }))
    .filter(({ distanceMeters }) => distanceMeters <= DUPLICATE_RADIUS_METERS);
}
