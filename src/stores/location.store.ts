import { create } from 'zustand';
import type { LocationPermission } from '@/adapters';
import type { LocationFix } from '@/types/geo.types';

interface LocationState {
  /** Null until the first read completes. */
  permission: LocationPermission | null;
  /** False while location is switched off for the whole device. */
  hasServicesEnabled: boolean;
  latestFix: LocationFix | null;
}

/** Never persisted: the device's position stays in memory. */
export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  hasServicesEnabled: true,
  latestFix: null,
}));

/** True when no fix exists or can arrive, so that the chosen city has to stand in for it. */
export function isLocationOff({
  permission,
  hasServicesEnabled,
  latestFix,
}: LocationState): boolean {
  if (permission === null) return false;
  return permission.status !== 'granted' || (!hasServicesEnabled && latestFix === null);
}
