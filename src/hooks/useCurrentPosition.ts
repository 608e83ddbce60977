import { useLocationStore } from '@/stores/location.store';
import type { LocationFix } from '@/types/geo.types';

/** The latest fix, for distances. It can be old: use `useLocationFix` to place or prove anything. */
export function useCurrentPosition(): LocationFix | null {
  return useLocationStore((state) => state.latestFix);
}
