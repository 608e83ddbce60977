import {
  calculateDistanceMeters,
  containsCoordinate,
  createBoundingBox,
  expandToGrid,
  normalizeBoundingBox,
  normalizeLongitude,
  offsetCoordinate,
  serializeBoundingBox,
} from '@/utils/geo';

const MONTEVIDEO = { lat: -34.906, lng: -56.176 };

describe('calculateDistanceMeters', () => {
  it('returns 111,195 m for one degree of latitude', () => {
    expect(calculateDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short arc across the antimeridian', () => {
    const distance = calculateDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
    expect(distance).toBeCloseTo(111_195, 0);
  });
});

describe('offsetCoordinate', () => {
  it.each([
    [149, 0],
    [0, 3000],
  ])('moves %d m north and %d m east', (northMeters, eastMeters) => {
    const target = offsetCoordinate(MONTEVIDEO, northMeters, eastMeters);
    expect(calculateDistanceMeters(MONTEVIDEO, target)).toBeCloseTo(northMeters + eastMeters, 1);
  });
});

describe('normalizeLongitude', () => {
  it.each([
    [-186, 174],
    [186, -174],
    [180, 180],
    [-56.176, -56.176],
    [725, 5],
  ])('maps %d to %d', (lng, expected) => {
    expect(normalizeLongitude(lng)).toBe(expected);
  });
});

describe('normalizeBoundingBox', () => {
  it('turns a west edge of -186 into a box across the antimeridian', () => {
    const box = normalizeBoundingBox({ west: -186, south: -20, east: -175, north: -15 });
    expect(box).toEqual({ west: 174, south: -20, east: -175, north: -15 });
  });

  it('limits an oversized box to the whole world', () => {
    const box = normalizeBoundingBox({ west: -250, south: -95, east: 200, north: 95 });
    expect(box).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });
});

describe('containsCoordinate', () => {
  it.each([
    [178, true],
    [-178, true],
    [0, false],
  ])('tests longitude %d against a box across the antimeridian', (lng, expected) => {
    const box = { west: 174, south: -20, east: -175, north: -15 };
    expect(containsCoordinate(box, { lat: -17, lng })).toBe(expected);
  });
});

describe('createBoundingBox', () => {
  it.each([
    [999, true],
    [1001, false],
  ])('tests a point %d m east against a radius of 1,000 m', (eastMeters, expected) => {
    const point = offsetCoordinate(MONTEVIDEO, 0, eastMeters);
    expect(containsCoordinate(createBoundingBox(MONTEVIDEO, 1000), point)).toBe(expected);
  });
});

describe('serializeBoundingBox', () => {
  it('writes small values without an exponent', () => {
    const box = { west: -1e-6, south: 1e-8, east: 1, north: 2 };
    expect(serializeBoundingBox(box)).toBe('-0.000001,0.000000,1.000000,2.000000');
  });
});

describe('expandToGrid', () => {
  it('still crosses the antimeridian', () => {
    const box = expandToGrid({ west: 174.5, south: -19, east: -175.5, north: -15 });
    expect(box).toEqual({ west: 172, south: -20, east: -172, north: -12 });
  });

  it('limits a nearly global box to the whole world', () => {
    const box = expandToGrid({ west: -170, south: -80, east: 170, north: 80 });
    expect(box).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });
});
