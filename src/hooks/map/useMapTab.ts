import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { BoundingBox } from '@/types/geo.types';
import type { MapFilter } from '@/types/map.types';
import { useIsOnline } from '../useIsOnline';
import { useLiveMap } from './useLiveMap';
import { useMapViewport } from './useMapViewport';
import { useNearestCityName } from './useNearestCityName';
import { useRevealNearbyItems } from './useRevealNearbyItems';

/** The state that the Map tab has with and without a map. */
export function useMapTab(spotBounds: BoundingBox | null) {
  const [filter, setFilter] = useState<MapFilter>('all');
  const { viewport, hasTarget, unpannedCenter, ...camera } = useMapViewport();
  const { markers, list, streamState } = useLiveMap(viewport, filter, spotBounds);
  const canReveal = useIsFocused() && filter === 'all' && spotBounds === null;
  useRevealNearbyItems(canReveal ? unpannedCenter : null, viewport, camera.moveCamera);
  const cityName = useNearestCityName(viewport);
  const isOnline = useIsOnline();
  const hasArea = hasTarget || viewport !== null;

  return {
    ...camera,
    viewport,
    filter,
    hasArea,
    markers,
    // Nothing would refresh the stored cards without an area, so they are for offline use only.
    list: hasArea || !isOnline ? list : { ...list, items: [] },
    headerProps: {
      cityName,
      streamState: viewport && streamState,
      filter,
      onFilterChange: setFilter,
    },
  };
}
