import type { PlatformOSType } from 'react-native';

import type { Coordinate } from '@/types/geo.types';

/** The URL that opens the system's maps app with a route to the coordinate. */
export function createDirectionsUrl({ lat, lng }: Coordinate, platform: PlatformOSType): string {
  // `toFixed` avoids exponent notation near the equator and the prime meridian.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
