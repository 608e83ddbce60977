import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ConnectivityAdapter } from '@/adapters';

const STALE_TIME_MS = 15_000;

// Connectivity is only a hint, so requests are always attempted: a failure becomes an error that a
// screen can show, where the default network mode would pause indefinitely.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Makes `focusManager` and `onlineManager` the app's source of foreground and network state. */
export function connectQueryManagers(connectivity: ConnectivityAdapter): void {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setFocused(AppState.currentState !== 'background');
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
    });
    return () => subscription.remove();
  });
}

/** Calls `listener` when the app returns to the foreground or the network returns. */
export function subscribeToResume(listener: () => void): () => void {
  const handleChange = (isAvailable: boolean) => {
    if (isAvailable) listener();
  };
  const unsubscribeFocus = focusManager.subscribe(handleChange);
  const unsubscribeOnline = onlineManager.subscribe(handleChange);
  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
  };
}
