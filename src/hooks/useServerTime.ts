import { useEffect, useState } from 'react';

import { getServerTime } from '@/services/server-clock';

/** Returns the server's time in epoch milliseconds and re-renders every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
