import type { Theme } from './tokens';

/** Returns a Google Maps style without business or transit icons, which compete with the pins. */
export function createMapStyle({ map }: Theme) {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: map.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}
