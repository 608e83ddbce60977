import { useInfiniteQuery } from '@tanstack/react-query';

import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';

export function useBlockedUsers() {
  const query = useInfiniteQuery({
    queryKey: queryKeys.blocks,
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/blocks', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
  const items = query.data?.pages
    .flatMap((page) => page.items)
    .map((block) => ({ ...block, id: block.blocked_id }));
  return { items, updatedAt: query.dataUpdatedAt, query };
}
