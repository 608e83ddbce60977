import type { BoundingBox, Coordinate } from '@/types/geo.types';

/** The mean radius, which PostGIS also uses for spherical distances. */
const EARTH_RADIUS_METERS = 6_371_008.8;
const METERS_PER_LATITUDE_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
/** Six decimals resolve about 0.1 m. */
const DEGREE_DECIMAL_COUNT = 6;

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

/** The east edge as a value that is never less than the west edge. */
function unwrapEast({ west, east }: BoundingBox): number {
  return east < west ? east + 360 : east;
}

/** Moves each edge outwards by `marginMeters`, measured at the box's middle latitude. */
export function expandBoundingBox(box: BoundingBox, marginMeters: number): BoundingBox {
  const latitudeOffset = marginMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeOffset = latitudeOffset / Math.cos(convertToRadians((box.south + box.north) / 2));
  return normalizeBoundingBox({
    west: box.west - longitudeOffset,
    south: box.south - latitudeOffset,
    east: unwrapEast(box) + longitudeOffset,
    north: box.north + latitudeOffset,
  });
}

/** The box that encloses the circle of `radiusMeters` around the coordinate. */
export function createBoundingBox({ lat, lng }: Coordinate, radiusMeters: number): BoundingBox {
  return expandBoundingBox({ west: lng, south: lat, east: lng, north: lat }, radiusMeters);
}

export function containsCoordinate(box: BoundingBox, { lat, lng }: Coordinate): boolean {
  if (lat < box.south || lat > box.north) return false;
  return box.west <= box.east
    ? lng >= box.west && lng <= box.east
    : lng >= box.west || lng <= box.east;
}

/** The API's `bbox` query parameter. */
export function serializeBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map((edge) => edge.toFixed(DEGREE_DECIMAL_COUNT)).join(',');
}

/** Rounds to multiples of `stepDegrees`, so that a small movement leaves a query key unchanged. */
export function roundCoordinate({ lat, lng }: Coordinate, stepDegrees: number): Coordinate {
  const round = (degrees: number) =>
    Number((Math.round(degrees / stepDegrees) * stepDegrees).toFixed(DEGREE_DECIMAL_COUNT));
  return { lat: round(lat), lng: round(lng) };
}

/** Expands `box` to a grid whose cells are up to half its size, so that nearby boxes give the same result. */
export function expandToGrid(box: BoundingBox): BoundingBox {
  const { west, south, north } = box;
  const unwrappedEast = unwrapEast(box);
  const span = Math.max(unwrappedEast - west, north - south, 10 ** -DEGREE_DECIMAL_COUNT);
  const cellSize = 2 ** Math.floor(Math.log2(span / 2));
  return normalizeBoundingBox({
    west: Math.floor(west / cellSize) * cellSize,
    south: Math.floor(south / cellSize) * cellSize,
    east: Math.ceil(unwrappedEast / cellSize) * cellSize,
    north: Math.ceil(north / cellSize) * cellSize,
  });
}
