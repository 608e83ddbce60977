import { useCallback } from 'react';
import { useAdapters } from '@/adapters';
import { useLocationStore } from '@/stores/location.store';

/** `permission` is null until it has been read; `useLocationTracking` keeps it current. */
export function useLocationPermission() {
  const { location } = useAdapters();
  const permission = useLocationStore((state) => state.permission);

  const requestPermission = useCallback(async () => {
    const result = await location.requestPermission();
    useLocationStore.setState({ permission: result });
    return result;
  }, [location]);

  return { permission, isGranted: permission?.status === 'granted', requestPermission };
}
