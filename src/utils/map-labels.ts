import { i18n } from '@/locales/i18n';
import type { Cluster, Pin } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import type { MapFilter } from '@/types/map.types';
import { formatDetails, formatDistance, formatNumber } from './format';
import { calculateDistanceMeters } from './geo';
import type { MapTotals } from './map-items';
import { getPinVariant } from './map-pins';

function createCountOptions(count: number) {
  return { count, value: formatNumber(count) };
}

/** Formats as "Emergency, Health, 240 m away". */
export function formatPinLabel(pin: Pin, position: Coordinate | null): string {
  const variant = getPinVariant(pin);
  const distance = position && formatDistance(calculateDistanceMeters(position, pin));
  return [
    variant === 'emergency' && i18n.t('emergency'),
    variant === 'helped' && i18n.t('status.helped'),
    pin.need ? i18n.t(`need.${pin.need}`) : i18n.t('lostPet'),
    distance && i18n.t('map:marker.distance', { distance }),
  ]
    .filter(Boolean)
    .join(', ');
}

function formatEmergencyCount(count: number): string | false {
  return count > 0 && i18n.t('map:summary.emergencies', createCountOptions(count));
}

export function formatClusterLabel({ count, emergency_count }: Cluster): string {
  return [
    i18n.t('map:marker.cluster', createCountOptions(count)),
    formatEmergencyCount(emergency_count),
    i18n.t('map:marker.zoomIn'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatTotalsTitle(totals: MapTotals, filter: MapFilter): string {
  const count = totals.open_count + totals.lost_pet_count;
  const subject = filter === 'lost_pet' ? 'lostPets' : 'reports';
  if (count === 0) return i18n.t(`map:empty.${subject}`);
  return i18n.t(`map:summary.${subject}`, createCountOptions(count));
}

/** Formats as "1 emergency · 2 just helped · nearest first". */
export function formatTotalsDetails({ emergency_count, helped_count }: MapTotals): string {
  return formatDetails([
    formatEmergencyCount(emergency_count),
    helped_count > 0 && i18n.t('map:summary.helped', createCountOptions(helped_count)),
    i18n.t('map:summary.order'),
  ]);
}

export function formatSpotTitle(totals: MapTotals): string {
  const count = totals.open_count + totals.helped_count + totals.lost_pet_count;
  return i18n.t('map:summary.spot', createCountOptions(count));
}
