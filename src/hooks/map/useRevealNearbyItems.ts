import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewport } from '@/adapters';
import { fetchNearbyItems } from '@/services/map.service';
import { queryKeys } from '@/services/query-keys';
import type { MapItem } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { containsCoordinate } from '@/utils/geo';
import { calculateRevealingZoom } from '@/utils/map-camera';

const getCreationTime = (item: MapItem) => Date.parse(item.created_at);

/**
 * Zooms out when an item near `center` lies outside the viewport: at first for the nearest one, and
 * afterwards for each new one. A null `center` disables it.
 */
export function useRevealNearbyItems(
  center: Coordinate | null,
  viewport: MapViewport | null,
  moveCamera: (center: Coordinate, zoom: number) => void,
): void {
  const { data: items } = useQuery({
    queryKey: [...queryKeys.mapNearby, center],
    queryFn: center ? ({ signal }) => fetchNearbyItems(center, signal) : skipToken,
    gcTime: 0,
  });
  const newestCreationTimeRef = useRef(-Infinity);

  const revealItem = useEffectEvent((item: MapItem) => {
    if (!viewport || containsCoordinate(viewport.bounds, item)) return;
    moveCamera(viewport.center, calculateRevealingZoom(viewport, item));
  });

  useEffect(() => {
    const newItems = items?.filter((item) => getCreationTime(item) > newestCreationTimeRef.current);
    if (!newItems?.[0]) return;
    newestCreationTimeRef.current = Math.max(...newItems.map(getCreationTime));
    revealItem(newItems[0]);
  }, [items]);
}
