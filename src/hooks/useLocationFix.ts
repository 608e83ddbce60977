import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '@/adapters';
import { requestLocationFix, type LocationFixResult } from '@/services/location.service';

export type LocationFixState = LocationFixResult | { status: 'locating' };

/** Takes a new fix on mount and on each `refreshFix` call. It never prompts for the permission. */
export function useLocationFix(): { fixState: LocationFixState; refreshFix: () => void } {
  const { location } = useAdapters();
  const [fixState, setFixState] = useState<LocationFixState>({ status: 'locating' });
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    let isCurrentRequest = true;
    void requestLocationFix(location).then((result) => {
      if (isCurrentRequest) setFixState(result);
    });
    return () => {
      isCurrentRequest = false;
    };
  }, [location, requestCount]);

  const refreshFix = useCallback(() => {
    setFixState({ status: 'locating' });
    setRequestCount((count) => count + 1);
  }, []);

  return { fixState, refreshFix };
}
