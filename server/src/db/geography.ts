import { sql } from 'kysely';

export interface Coordinate {
  lat: number;
  lng: number;
}

export function createGeographyPoint({ lat, lng }: Coordinate) {
  return sql`ST_MakePoint(${lng}, ${lat})::geography`;
}
