import { useShallow } from 'zustand/react/shallow';

import { useLocationStore } from '@/stores/location.store';
import { usePreferences } from '@/stores/preferences.store';
import type { Coordinate } from '@/types/geo.types';
import { roundCoordinate } from '@/utils/geo';

const STEP_DEGREES = 0.01;

/** The latest fix or else the chosen city, rounded to about 1 km so that walking causes few requests. */
export function useRoundedPosition(): Coordinate | null {
  const { city } = usePreferences();
  return useLocationStore(
    useShallow(({ latestFix }) => {
      const coordinate = latestFix ?? city;
      return coordinate && roundCoordinate(coordinate, STEP_DEGREES);
    }),
  );
}
