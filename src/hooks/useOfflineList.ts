import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { OfflineSlot } from '@/services/offline-cache';
import { useOfflineData } from './useOfflineData';

export interface OfflineList<TItem> {
  /** Undefined until a page is loaded or restored. */
  items: TItem[] | undefined;
  /** When `items` was loaded, in epoch milliseconds. */
  updatedAt: number;
  query: UseInfiniteQueryResult<unknown>;
}

/** Flattens the pages of `query`. Its first page is stored in `slot` and shown while offline. */
export function useOfflineList<TPage extends { items: unknown[] }>(
  slot: OfflineSlot,
  query: UseInfiniteQueryResult<InfiniteData<TPage>>,
): OfflineList<TPage['items'][number]> & { firstPage: TPage | undefined } {
  const pages = query.data?.pages;
  const { data: firstPage, updatedAt } = useOfflineData(slot, {
    data: pages?.[0],
    dataUpdatedAt: query.dataUpdatedAt,
  });
  const items = useMemo(
    () => pages?.flatMap((page) => page.items) ?? firstPage?.items,
    [pages, firstPage],
  );
  return { items, firstPage, updatedAt, query };
}
