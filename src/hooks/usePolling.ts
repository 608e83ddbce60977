import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

const POLL_INTERVAL_MS = 15_000;

/** Calls `refetchData` at an interval while `isEnabled` is true and the app is in the foreground. */
export function usePolling(isEnabled: boolean, refetchData: () => void): void {
  const handleTick = useEffectEvent(() => {
    if (focusManager.isFocused()) refetchData();
  });

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => handleTick(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
}
