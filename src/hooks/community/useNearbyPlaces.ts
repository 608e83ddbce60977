import { useMemo } from 'react';

import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationFix } from '@/hooks/useLocationFix';
import { usePreferences } from '@/stores/preferences.store';
import { PLACE_RADIUS_METERS, sortPlacesFrom, type PlaceFilter } from '@/utils/places';

import { useCachedPlaces } from './useCachedPlaces';

/** The Help tab's list, sorted from the device's position or else from the chosen city. */
export function useNearbyPlaces(filter: PlaceFilter) {
  const position = useCurrentPosition();
  const { city } = usePreferences();
  const { fixState, refreshFix } = useLocationFix();
  const { places, updatedAt, query } = useCachedPlaces();
  const { error, isFetching, isSuccess, refetch } = query;
  const origin = position ?? city;

  const items = useMemo(() => {
    if (!places) return undefined;
    const matches = (origin ? sortPlacesFrom(origin, places) : places).filter(
      // After a failed request, a distant stored place is more useful than none.
      ({ kind, distance_meters }) =>
        (filter === 'all' || kind === filter) && (error || distance_meters <= PLACE_RADIUS_METERS),
    );
    // Only a response for the current origin can establish that there are no places.
    return matches.length > 0 || isSuccess ? matches : undefined;
  }, [places, origin, filter, error, isSuccess]);

  const isLocationMissing = !position && fixState.status !== 'locating';
  const needsLocation = isLocationMissing && !city && !items;

  return {
    list: {
      items: needsLocation ? [] : items,
      updatedAt,
      query: { error, isFetching, refetch: origin ? refetch : refreshFix },
    },
    hasPlaces: Boolean(places?.length),
    isLocationMissing,
    needsLocation,
  };
}
