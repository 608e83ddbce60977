import { create } from 'zustand';
import type { LocationPermission } from '@/adapters';
import type { LocationFix } from '@/types/geo.types';

interface LocationState {
  /** Null until the first read completes. */
  permission: LocationPermission | null;
  latestFix: LocationFix | null;
}

/** Never persisted: the device's position stays in memory. */
export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  latestFix: null,
}));
