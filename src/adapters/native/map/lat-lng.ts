import type { LatLng } from 'react-native-maps';
import type { Coordinate } from '@/types/geo.types';
import { normalizeCoordinate } from '@/utils/geo';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return normalizeCoordinate({ lat: latitude, lng: longitude });
}
