import type { MapItem, MapItemList } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { calculateDistanceMeters } from './geo';

/** The largest alert radius. */
export const NEARBY_RADIUS_METERS = 5000;
/** About 100 m: walking a shorter distance reorders the list without a request. */
export const ORIGIN_STEP_DEGREES = 0.001;

export type MapTotals = MapItemList['totals'];

/** An item can be on two pages when it moved between their requests; the later copy is kept. */
export function mergePages(pages: MapItemList[]): MapItem[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function sortByDistance(items: MapItem[], origin: Coordinate): MapItem[] {
  return items
    .map((item) => ({ item, distanceMeters: calculateDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}

export function countTotals(items: MapItem[]): MapTotals {
  const reports = items.filter((item) => item.kind === 'report');
  const openReports = reports.filter(({ status }) => status === 'open');
  return {
    open_count: openReports.length,
    emergency_count: openReports.filter(({ is_emergency }) => is_emergency).length,
    helped_count: reports.length - openReports.length,
    lost_pet_count: items.length - reports.length,
  };
}
