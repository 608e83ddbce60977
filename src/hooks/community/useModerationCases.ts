import { useInfiniteQuery } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export type CaseFilter = 'open' | 'resolved';

/** Moderators only. `openCount` is undefined until a page has loaded. */
export function useModerationCases(state: CaseFilter) {
  const query = useInfiniteQuery({
    queryKey: queryKeys.flagList(state),
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/flags', { query: { state, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    // Other moderators work on the same queue.
    staleTime: 0,
  });
  const pages = query.data?.pages;
  return {
    items: pages?.flatMap((page) => page.items),
    openCount: pages?.[0]?.open_count,
    updatedAt: query.dataUpdatedAt,
    query,
  };
}
