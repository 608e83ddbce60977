import { useInfiniteQuery } from '@tanstack/react-query';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { MapItem, MapItemKind } from '@/types/api.types';
import { useOfflineList } from './useOfflineList';

const LISTS = {
  report: { path: '/me/reports', queryKey: queryKeys.myReports, slot: 'myReports' },
  lost_pet: { path: '/me/lostpets', queryKey: queryKeys.myLostPets, slot: 'myLostPets' },
} as const;

interface ItemPage {
  items: MapItem[];
  next_cursor: string | null;
}

/** The signed-in user's reports or lost-pet notices, newest first. */
export function useMyItems(kind: MapItemKind) {
  const { path, queryKey, slot } = LISTS[kind];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }): Promise<ItemPage> =>
      requestApi('get', path, { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    // Statuses and counts change without an event that reaches this list.
    refetchOnMount: 'always',
  });
  return useOfflineList(slot, query);
}
