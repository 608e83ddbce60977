import { useInfiniteQuery } from '@tanstack/react-query';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

/** The inbox's pages. The first one carries `unread_count`. */
export function useInbox() {
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/notifications', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
}
