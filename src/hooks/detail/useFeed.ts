import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

import { useLatestError } from '../useLatestError';

interface Page<TItem> {
  items: TItem[];
  next_cursor: string | null;
}

function useFeed<TItem>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<TItem>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
  const pages = query.data?.pages;
  return {
    /** Newest first. Undefined until the first page has loaded. */
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: useLatestError(query),
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => void query.fetchNextPage(),
    retryFetch: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

export type Feed<TItem> = ReturnType<typeof useFeed<TItem>>;

export function useNotes(reportId: string) {
  return useFeed(queryKeys.reportNotes(reportId), (cursor, signal) =>
    requestApi('get', '/reports/{id}/notes', { path: { id: reportId }, query: { cursor }, signal }),
  );
}

export function useSightings(lostPetId: string) {
  return useFeed(queryKeys.sightings(lostPetId), (cursor, signal) =>
    requestApi('get', '/sightings', { query: { lost_pet_id: lostPetId, cursor }, signal }),
  );
}
