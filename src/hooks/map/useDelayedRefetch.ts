import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refetchAfterPendingRequests } from '@/services/map.service';

/** Returns a function whose calls within `delayMs` of the first cause one refetch of `queryKey`. */
export function useDelayedRefetch(queryKey: QueryKey): (delayMs: number) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (delayMs) => {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      void refetchAfterPendingRequests(queryKey);
    }, delayMs);
  };
}
