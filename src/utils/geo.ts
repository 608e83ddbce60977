import type { BoundingBox, Coordinate } from '@/types/geo.types';

/** The mean radius, which PostGIS also uses for spherical distances. */
const EARTH_RADIUS_METERS = 6_371_008.8;
const METERS_PER_LATITUDE_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
/** Six decimals resolve about 0.1 m. */
const BBOX_DECIMAL_COUNT = 6;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance. */
export function calculateDistanceMeters(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Wraps `lng` into [-180, 180]. Map views report values such as -186 past the antimeridian. */
export function normalizeLongitude(lng: number): number {
  if (lng >= -180 && lng <= 180) return lng;
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function normalizeCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Math.max(-90, Math.min(90, lat)), lng: normalizeLongitude(lng) };
}

/** Brings each edge into range. A box at least 360 degrees wide becomes the whole world. */
export function normalizeBoundingBox({ west, south, east, north }: BoundingBox): BoundingBox {
  const southWest = normalizeCoordinate({ lat: south, lng: west });
  const northEast = normalizeCoordinate({ lat: north, lng: east });
  const coversAllLongitudes = east - west >= 360;
  return {
    west: coversAllLongitudes ? -180 : southWest.lng,
    south: southWest.lat,
    east: coversAllLongitudes ? 180 : northEast.lng,
    north: northEast.lat,
  };
}

/** Exact along a meridian, and accurate along a parallel for distances of a few kilometres. */
export function offsetCoordinate(
  origin: Coordinate,
  northMeters: number,
  eastMeters = 0,
): Coordinate {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(origin.lat));
  return normalizeCoordinate({
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastMeters / metersPerLongitudeDegree,
  });
}

/** The box that encloses the circle of `radiusMeters` around `center`. */
export function createBoundingBox(center: Coordinate, radiusMeters: number): BoundingBox {
  const latitudeOffset = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeOffset = latitudeOffset / Math.cos(convertToRadians(center.lat));
  return normalizeBoundingBox({
    west: center.lng - longitudeOffset,
    south: center.lat - latitudeOffset,
    east: center.lng + longitudeOffset,
    north: center.lat + latitudeOffset,
  });
}

export function containsCoordinate(box: BoundingBox, { lat, lng }: Coordinate): boolean {
  if (lat < box.south || lat > box.north) return false;
  return box.west <= box.east
    ? lng >= box.west && lng <= box.east
    : lng >= box.west || lng <= box.east;
}

/** The API's `bbox` query parameter. */
export function serializeBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map((edge) => edge.toFixed(BBOX_DECIMAL_COUNT)).join(',');
}
