import { useEffect, useMemo, useState } from 'react';
import { getServerTime } from '@/services/server-clock';
import type { MapItem, Pin } from '@/types/api.types';

function getExpiryTime(item: Pin | MapItem): number {
  return 'expires_at' in item && item.expires_at ? Date.parse(item.expires_at) : Infinity;
}

/** Drops each helped report at its `expires_at` on the server's clock, with or without a connection. */
export function useUnexpiredItems<TItem extends Pin | MapItem>(items: TItem[]): TItem[] {
  const [checkedAt, setCheckedAt] = useState(getServerTime);
  const unexpiredItems = useMemo(
    () => items.filter((item) => getExpiryTime(item) > checkedAt),
    [items, checkedAt],
  );

  useEffect(() => {
    const nextExpiryTime = Math.min(...unexpiredItems.map(getExpiryTime));
    if (nextExpiryTime === Infinity) return;
    const delayMs = nextExpiryTime - getServerTime();
    const timer = setTimeout(() => setCheckedAt(nextExpiryTime), delayMs);
    return () => clearTimeout(timer);
  }, [unexpiredItems]);

  return unexpiredItems;
}
