import type { LocationAdapter, LocationPermission, PermissionStatus } from '@/adapters';
import type { LocationFix } from '@/types/geo.types';
import type { FakeDevice } from './fake-device';
import { createFakePermission } from './fake-permission';

export function createFakeLocation(device: FakeDevice): LocationAdapter {
  const permission = createFakePermission(device, 'locationPermission');

  function addPrecision(status: PermissionStatus): LocationPermission {
    return { status, isPrecise: device.getState().isLocationPrecise };
  }

  function readFix(): LocationFix | null {
    const { position, accuracyMeters, fixAgeMs, isLocationMocked, hasLocationServices } =
      device.getState();
    if (!position || !hasLocationServices) return null;
    const timestamp = Date.now() - fixAgeMs;
    return { ...position, accuracyMeters, timestamp, isMocked: isLocationMocked };
  }

  function subscribeToFixes(listener: (fix: LocationFix) => void) {
    return device.subscribe((state, previousState) => {
      const fix = state.position !== previousState.position && readFix();
      if (fix) listener(fix);
    });
  }

  function waitForFix(): Promise<LocationFix> {
    return new Promise((resolve) => {
      const unsubscribe = subscribeToFixes((fix) => {
        unsubscribe();
        resolve(fix);
      });
    });
  }

  return {
    getPermission: () => permission.getPermission().then(addPrecision),
    requestPermission: () => permission.requestPermission().then(addPrecision),
    hasServicesEnabled: async () => device.getState().hasLocationServices,
    getLastKnownFix: async () => readFix(),
    getCurrentFix: async () => readFix() ?? waitForFix(),
    watchFixes: async (listener) => subscribeToFixes(listener),
  };
}
