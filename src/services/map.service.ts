import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { MapItemList, MapPins, Need } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import type { MapFilter, MapQuery } from '@/types/map.types';
import { calculateDistanceMeters, createBoundingBox, serializeBoundingBox } from '@/utils/geo';
import { NEARBY_RADIUS_METERS } from '@/utils/map-items';
import { requestApi } from './api';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** The stream updates only the current viewport's data, so an earlier viewport's is dropped. */
const VIEWPORT_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0, staleTime: 0 };

function getNeed(filter: MapFilter): Need | undefined {
  return filter === 'all' || filter === 'lost_pet' ? undefined : filter;
}

async function fetchMarkers({ bounds, filter }: MapQuery, signal: AbortSignal): Promise<MapPins> {
  const bbox = serializeBoundingBox(bounds);
  const need = getNeed(filter);
  const [reports, lostPets] = await Promise.all([
    filter === 'lost_pet' ? null : requestApi('get', '/reports', { query: { bbox, need }, signal }),
    need ? null : requestApi('get', '/lostpets', { query: { bbox }, signal }),
  ]);
  // Both layers name a cluster after its grid cell, so their identifiers can collide.
  const lostPetClusters = lostPets?.clusters.map((cluster) => ({
    ...cluster,
    id: `lost_pet:${cluster.id}`,
  }));
  return {
    pins: [...(reports?.pins ?? []), ...(lostPets?.pins ?? [])],
    clusters: [...(reports?.clusters ?? []), ...(lostPetClusters ?? [])],
  };
}

export function createMarkersQuery(query: MapQuery | null) {
  return queryOptions({
    ...VIEWPORT_OPTIONS,
    queryKey: queryKeys.mapPins({ ...query }),
    queryFn: query ? ({ signal }) => fetchMarkers(query, signal) : skipToken,
  });
}

export interface MapItemsQuery extends MapQuery {
  /** Items are ordered by their distance from this coordinate. */
  origin: Coordinate;
}

function fetchItems(query: MapItemsQuery, cursor: string | undefined, signal: AbortSignal) {
  const { bounds, filter, origin } = query;
  const bbox = serializeBoundingBox(bounds);
  const kind = filter === 'lost_pet' ? filter : undefined;
  return requestApi('get', '/map/items', {
    query: { bbox, lat: origin.lat, lng: origin.lng, need: getNeed(filter), kind, cursor },
    signal,
  });
}

export function createItemsQuery(query: MapItemsQuery | null) {
  return infiniteQueryOptions({
    ...VIEWPORT_OPTIONS,
    queryKey: queryKeys.mapItems({ ...query }),
    queryFn: query ? ({ pageParam, signal }) => fetchItems(query, pageParam, signal) : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: MapItemList) => page.next_cursor ?? undefined,
  });
}

/** The first page of the items within `NEARBY_RADIUS_METERS` of `center`, nearest first. */
export async function fetchNearbyItems(center: Coordinate, signal: AbortSignal) {
  const bounds = createBoundingBox(center, NEARBY_RADIUS_METERS);
  const { items } = await fetchItems({ bounds, filter: 'all', origin: center }, undefined, signal);
  return items.filter((item) => calculateDistanceMeters(center, item) <= NEARBY_RADIUS_METERS);
}

export function removeCachedItem(itemId: string): void {
  queryClient.setQueriesData<InfiniteData<MapItemList>>(
    { queryKey: queryKeys.mapItems({}) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => id !== itemId),
        })),
      },
  );
}

/**
 * Refetches once the requests in flight have settled. Their responses may predate the change that
 * caused this call, and cancelling them would starve a slow connection in a busy area.
 */
export async function refetchAfterPendingRequests(queryKey: QueryKey): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}

export function refetchMap(): void {
  void refetchAfterPendingRequests(queryKeys.map);
}
