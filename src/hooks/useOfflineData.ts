import { useEffect } from 'react';
import { readOfflineEntry, writeOfflineEntry, type OfflineSlot } from '@/services/offline-cache';
import { logUnexpectedError } from '@/utils/logger';

interface QuerySnapshot<TData> {
  data: TData | undefined;
  dataUpdatedAt: number;
  isPlaceholderData?: boolean;
}

export interface OfflineData<TData> {
  data: TData | undefined;
  /** When `data` was loaded, in epoch milliseconds; 0 without data. */
  updatedAt: number;
}

/**
 * Stores each result of `query` in `slot`, and returns the stored result while the query has none.
 * All callers of one slot must pass the same type of data.
 */
export function useOfflineData<TData>(
  slot: OfflineSlot,
  query: QuerySnapshot<TData>,
): OfflineData<TData> {
  const data = query.isPlaceholderData ? undefined : query.data;
  const updatedAt = query.dataUpdatedAt;

  useEffect(() => {
    if (data !== undefined) writeOfflineEntry(slot, data, updatedAt).catch(logUnexpectedError);
  }, [slot, data, updatedAt]);

  if (data !== undefined) return { data, updatedAt };
  const entry = readOfflineEntry(slot);
  return { data: entry?.data as TData | undefined, updatedAt: entry?.updatedAt ?? 0 };
}
