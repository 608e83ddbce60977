import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** The system's hint. A request can still succeed while this is false, and fail while it is true. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}
