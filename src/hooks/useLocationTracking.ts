import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/adapters';
import { useLocationStore } from '@/stores/location.store';
import type { LocationFix } from '@/types/geo.types';

function storeNewerFix(fix: LocationFix | null): void {
  const { latestFix, permission } = useLocationStore.getState();
  if (!fix || permission?.status !== 'granted') return;
  if (!latestFix || fix.timestamp >= latestFix.timestamp) {
    useLocationStore.setState({ latestFix: fix });
  }
}

/** Keeps the location store current. Mount it once. */
export function useLocationTracking(): void {
  const { location } = useAdapters();
  const permission = useLocationStore((state) => state.permission);

  useEffect(() => {
    async function readSettings() {
      const [permission, hasServicesEnabled] = await Promise.all([
        location.getPermission(),
        location.hasServicesEnabled(),
      ]);
      useLocationStore.setState({ permission, hasServicesEnabled });
    }
    void readSettings();
    // The user can change both in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readSettings();
    });
    return () => subscription.remove();
  }, [location]);

  // Each foreground stores a new `permission` object, which also restarts a watch that had failed.
  useEffect(() => {
    if (permission?.status !== 'granted') {
      useLocationStore.setState({ latestFix: null });
      return;
    }
    // Both calls reject while location is switched off; the position then stays unknown.
    void location.getLastKnownFix().then(storeNewerFix, () => undefined);
    const watch = location.watchFixes(storeNewerFix).catch(() => undefined);
    return () => void watch.then((unsubscribe) => unsubscribe?.());
  }, [location, permission]);
}
