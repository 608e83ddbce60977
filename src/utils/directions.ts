import type { PlatformOSType } from 'react-native';

import type { Coordinate } from '@/types/geo.types';

/** `toFixed` avoids exponent notation near the equator and the prime meridian. */
function serializeCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** The URL that opens the system's maps app with a route to `destination`. */
export function createDirectionsUrl(destination: Coordinate, platform: PlatformOSType): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${serializeCoordinate(destination)}`
    : `https://www.google.com/maps/dir/?api=1&destination=${serializeCoordinate(destination)}`;
}

/** A URL that shows `coordinate` on any device, for shared text. */
export function createMapUrl(coordinate: Coordinate): string {
  return `https://www.google.com/maps/search/?api=1&query=${serializeCoordinate(coordinate)}`;
}
