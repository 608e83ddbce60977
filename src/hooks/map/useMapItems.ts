import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createItemsQuery } from '@/services/map.service';
import type { Coordinate } from '@/types/geo.types';
import type { MapQuery } from '@/types/map.types';
import { roundCoordinate } from '@/utils/geo';
import { countTotals, mergePages, ORIGIN_STEP_DEGREES, sortByDistance } from '@/utils/map-items';
import { matchesFilter, matchesQuery } from '@/utils/map-pins';
import { useOfflineData } from '../useOfflineData';
import { useLatestError } from '../useLatestError';
import { useUnexpiredItems } from './useUnexpiredItems';

/**
 * The cards for `query`, nearest to `origin` first. Until they have loaded, the previous or stored
 * cards are shown; with `isSpot`, only those inside the bounds.
 */
export function useMapItems(query: MapQuery | null, origin: Coordinate | null, isSpot: boolean) {
  const result = useInfiniteQuery(
    createItemsQuery(
      query && origin && { ...query, origin: roundCoordinate(origin, ORIGIN_STEP_DEGREES) },
    ),
  );
  const { data, dataUpdatedAt, isPlaceholderData } = result;
  const stored = useOfflineData('mapItems', {
    data: isSpot ? undefined : data?.pages[0],
    dataUpdatedAt,
    isPlaceholderData,
  });
  const pages = useMemo(
    () => data?.pages ?? (stored.data ? [stored.data] : []),
    [data, stored.data],
  );

  const matchingItems = useMemo(() => {
    const items = mergePages(pages).filter(
      (item) => !query || (isSpot ? matchesQuery(item, query) : matchesFilter(item, query.filter)),
    );
    return origin ? sortByDistance(items, origin) : items;
  }, [pages, query, origin, isSpot]);
  const items = useUnexpiredItems(matchingItems);

  const isCurrent = data !== undefined && !isPlaceholderData;
  const lastPage = pages.at(-1);
  return {
    items,
    // Counting a complete list keeps the totals right after a local removal or expiry.
    totals: lastPage?.next_cursor && (isCurrent || !isSpot) ? lastPage.totals : countTotals(items),
    /** False while the cards belong to an earlier query. */
    isCurrent,
    updatedAt: stored.updatedAt,
    error: useLatestError(result),
    isFetching: result.isFetching,
    isFetchingNextPage: result.isFetchingNextPage,
    loadNextPage() {
      if (isCurrent && result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export type MapItemsState = ReturnType<typeof useMapItems>;
