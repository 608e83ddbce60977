import type { PinVariant } from '@/adapters';
import type { MapItem, MapPins, MapStreamEvent, Pin } from '@/types/api.types';
import type { MapFilter, MapQuery } from '@/types/map.types';
import { calculateDistanceMeters, containsCoordinate } from './geo';

/** The API returns at most 150 markers for reports and 50 for lost pets. */
const MAX_MARKER_COUNT = 200;
/** Pins this close overlap at every zoom level. */
export const SHARED_SPOT_RADIUS_METERS = 3;

export function getPinVariant({ status, is_emergency, need }: Pin): PinVariant {
  if (status === 'helped') return 'helped';
  return is_emergency ? 'emergency' : (need ?? 'lost_pet');
}

export function matchesFilter(item: Pin | MapItem, filter: MapFilter): boolean {
  return filter === 'all' || filter === (item.kind === 'lost_pet' ? 'lost_pet' : item.need);
}

export function matchesQuery(item: Pin | MapItem, { bounds, filter }: MapQuery): boolean {
  return matchesFilter(item, filter) && containsCoordinate(bounds, item);
}

export function sharesSpot(pin: Pin, pins: Pin[]): boolean {
  return pins.some(
    (other) =>
      other.id !== pin.id && calculateDistanceMeters(pin, other) <= SHARED_SPOT_RADIUS_METERS,
  );
}

/**
 * Returns `markers` after `event`, or null when only the server can compute the result: the item
 * may belong to a cluster, or its pin would exceed `MAX_MARKER_COUNT`.
 */
export function applyPinEvent(
  markers: MapPins,
  { event, data }: MapStreamEvent,
  query: MapQuery,
): MapPins | null {
  if (event === 'resync' || markers.clusters.length > 0) return null;
  if (event === 'pin_removed' || !matchesQuery(data, query)) {
    return { ...markers, pins: markers.pins.filter(({ id }) => id !== data.id) };
  }
  if (markers.pins.some(({ id }) => id === data.id)) {
    return { ...markers, pins: markers.pins.map((pin) => (pin.id === data.id ? data : pin)) };
  }
  if (markers.pins.length >= MAX_MARKER_COUNT) return null;
  return { ...markers, pins: [...markers.pins, data] };
}
