import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { Bbox } from './bbox.js';

/** A bbox that is at least this wide holds enough items to repay several queries. */
const MIN_WIDE_BBOX_DEGREES = 4;

/** The longitudes from `startLng` up to, but excluding, `endLng`. */
export interface Strip {
  startLng: number;
  endLng: number;
}

/** False for a bbox across the antimeridian. */
export function isWideBbox({ west, east }: Bbox): boolean {
  return east - west >= MIN_WIDE_BBOX_DEGREES;
}

/**
 * The two longitudes that divide the reports between `west` and `east` into thirds, estimated from
 * the planner's statistics. None when the statistics show no reports there.
 */
async function estimateTertiles(database: Database, { west, east }: Bbox): Promise<number[]> {
  const { rows } = await sql<{ tertiles: number[] | null }>`
    SELECT percentile_disc('{0.333, 0.667}'::float8[]) WITHIN GROUP (ORDER BY lng) AS tertiles
    FROM pg_stats, unnest(histogram_bounds::text::float8[]) AS lng
    WHERE schemaname = current_schema() AND tablename = 'reports' AND attname = 'lng'
      AND lng BETWEEN ${west} AND ${east}
  `.execute(database);
  return rows[0]?.tertiles ?? [];
}

/**
 * Strips that cover all longitudes and can be read concurrently. PostgreSQL would use one process
 * for the whole bbox, because it cannot estimate how few groups the result has.
 */
export async function listStrips(database: Database, bbox: Bbox): Promise<Strip[]> {
  const edges = isWideBbox(bbox) ? await estimateTertiles(database, bbox) : [];
  return [-Infinity, ...edges].map((startLng, index) => ({
    startLng,
    endLng: edges[index] ?? Infinity,
  }));
}
