/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

/** Longitudes are within [-180, 180]; `west > east` means that the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface LocationFix extends Coordinate {
  /** Radius of uncertainty, or null when the platform reports none. */
  accuracyMeters: number | null;
  /** Epoch milliseconds on the device's clock. */
  timestamp: number;
  /** True when Android attributes the fix to a mock location provider. */
  isMocked: boolean;
}
