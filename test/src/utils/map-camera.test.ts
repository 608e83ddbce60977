import { calculateFittingCamera } from '@/utils/map-camera';

const SIZE = { width: 256, height: 256 };

describe('calculateFittingCamera', () => {
  it('limits the zoom level for a single coordinate', () => {
    const coordinate = { lat: 10, lng: 20 };
    expect(calculateFittingCamera([coordinate], SIZE)).toEqual({ center: coordinate, zoom: 16 });
  });

  it('fits coordinates on both sides of the antimeridian', () => {
    const west = { lat: 0, lng: 167.5 };
    const east = { lat: 0, lng: -147.5 };
    const expected = { center: { lat: 0, lng: -170 }, zoom: 3 };
    expect(calculateFittingCamera([west, east], SIZE)).toEqual(expected);
  });
});
