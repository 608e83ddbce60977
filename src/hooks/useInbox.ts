import { useInfiniteQuery } from '@tanstack/react-query';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { useOfflineList } from './useOfflineList';

export function useInbox() {
  const query = useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/notifications', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
  const list = useOfflineList('inbox', query);
  return { ...list, unreadCount: list.firstPage?.unread_count ?? 0 };
}
