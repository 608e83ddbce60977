import type { MapCamera, MapViewport } from '@/adapters';
import type { Coordinate } from '@/types/geo.types';
import { normalizeCoordinate, normalizeLongitude } from './geo';

/** For a map that opens before any position is known. */
export const WORLD_CAMERA: MapCamera = { center: { lat: 20, lng: 0 }, zoom: 2 };

/** The world's width in points at zoom level 0. */
const WORLD_SIZE_POINTS = 256;
const MAX_FIT_ZOOM = 16;
/** Leaves room for the pin's image, which extends beyond its coordinate. */
const REVEAL_MARGIN_FACTOR = 1.4;

/** The camera that shows every coordinate inside an area of `size` points. */
export function calculateFittingCamera(
  [first, ...others]: [Coordinate, ...Coordinate[]],
  size: { width: number; height: number },
): MapCamera {
  const latitudes = [first.lat, ...others.map(({ lat }) => lat)];
  // Offsets from the first coordinate stay continuous across the antimeridian.
  const longitudeOffsets = [0, ...others.map(({ lng }) => normalizeLongitude(lng - first.lng))];
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudeOffsets), Math.max(...longitudeOffsets)];
  const center = normalizeCoordinate({
    lat: (south + north) / 2,
    lng: first.lng + (west + east) / 2,
  });
  const projectedHeight = (north - south) / Math.cos((center.lat * Math.PI) / 180);
  const degreesPerPoint = Math.max((east - west) / size.width, projectedHeight / size.height);
  const zoom = Math.log2(360 / (WORLD_SIZE_POINTS * degreesPerPoint));
  return { center, zoom: Math.min(MAX_FIT_ZOOM, zoom) };
}

/** The zoom level at which a viewport with the same centre includes `target`. */
export function calculateRevealingZoom({ center, zoom, bounds }: MapViewport, target: Coordinate) {
  const latitudeScale = (target.lat - center.lat) / (bounds.north - center.lat);
  const longitudeScale =
    normalizeLongitude(target.lng - center.lng) / normalizeLongitude(bounds.east - center.lng);
  const scale = Math.max(Math.abs(latitudeScale), Math.abs(longitudeScale));
  return zoom - Math.log2(scale * REVEAL_MARGIN_FACTOR);
}
