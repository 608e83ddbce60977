import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { MapItem, MapItemKind } from '@/types/api.types';

import { readOfflineEntry } from './offline-cache';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

interface CardPage {
  items: MapItem[];
}

export type CardOfKind<TKind extends MapItemKind> = Extract<MapItem, { kind: TKind }>;

const CARD_QUERY_KEYS = [queryKeys.mapItems({}), queryKeys.myReports, queryKeys.myLostPets];
const CARD_OFFLINE_SLOTS = ['mapItems', 'myReports', 'myLostPets'] as const;

/** Searches the loaded lists, then the lists that are stored on the phone. */
export function findCachedCard<TKind extends MapItemKind>(kind: TKind, id: string) {
  const loadedPages = CARD_QUERY_KEYS.flatMap((queryKey) =>
    queryClient.getQueriesData<InfiniteData<CardPage>>({ queryKey }),
  ).flatMap(([, data]) => data?.pages ?? []);
  const storedPages = CARD_OFFLINE_SLOTS.map(
    (slot) => readOfflineEntry(slot)?.data as CardPage | undefined,
  );
  return [...loadedPages, ...storedPages]
    .flatMap((page) => page?.items ?? [])
    .find((item): item is CardOfKind<TKind> => item.kind === kind && item.id === id);
}

/** Refreshes whatever a change to one report or notice affects. Resolves once `itemKey` is fresh. */
export function refreshChangedItem(itemKey: QueryKey): Promise<void> {
  for (const queryKey of [queryKeys.map, queryKeys.me, queryKeys.leaderboards]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  return queryClient.invalidateQueries({ queryKey: itemKey });
}
