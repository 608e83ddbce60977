import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.js';
import type { Coordinate } from '../../db/geography.js';
import { PAGE_SIZE, type CursorKey } from '../../db/pagination.js';
import { PLAN_EACH_CALL } from '../../db/prepared-pool.js';
import type { Need } from '../../http/common.schemas.js';
import { isNotBlockedBy } from '../visibility/visibility.js';
import { splitAtAntimeridian, type Bbox } from './bbox.js';
import type { CellGroup } from './cluster-grid.js';
import type { MapLayer } from './map-layers.js';
import type { MapItemKind, MapItemList } from './map.schemas.js';
import type { Strip } from './strips.js';

export interface MapFilter {
  viewerId: string;
  now: Date;
  bbox: Bbox;
  need?: Need | undefined;
}

export interface SerializedPins {
  count: number;
  /** A JSON array of pins. */
  json: string;
}

const IS_OPEN_EMERGENCY = sql<SqlBool>`(is_emergency AND status = 'open')`;

/** Uses the GiST index, which finds the few items of a small box fastest. */
function isInBox({ west, south, east, north }: Bbox) {
  return sql<SqlBool>`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** Equals `isInBox` but uses the B-tree index, which reads the many items of a large box fastest. */
function isInRanges({ west, south, east, north }: Bbox) {
  return sql<SqlBool>`lng BETWEEN ${west} AND ${east} AND lat BETWEEN ${south} AND ${north}`;
}

/** One index-only scan per box; an OR of two boxes would have to read the table. */
export function selectMatches(layer: MapLayer, filter: MapFilter, isInside = isInBox) {
  const { viewerId, now, bbox, need } = filter;
  const scans = splitAtAntimeridian(bbox).map(
    (box) => sql`
      SELECT * FROM (${layer.selectRows(now)}) AS item
      WHERE ${isInside(box)} AND is_on_map AND ${isNotBlockedBy(viewerId, 'owner_id')}
        ${need ? sql`AND need = ${need}` : sql``}`,
  );
  return sql.join(scans, sql` UNION ALL `);
}

function selectStripMatches(layers: MapLayer[], filter: MapFilter, strip: Strip) {
  const matches = layers.map((layer) => selectMatches(layer, filter, isInRanges));
  return sql`
    SELECT * FROM (${sql.join(matches, sql` UNION ALL `)}) AS match
    WHERE lng >= ${strip.startLng} AND lng < ${strip.endLng}`;
}

async function serializePins(database: Database, matches: RawBuilder<unknown>, maxCount: number) {
  const { rows } = await sql<SerializedPins>`
    SELECT count(*)::integer AS count, json_agg(pin)::text AS json
    FROM (
      SELECT id, kind, lat, lng, need, is_emergency, status, expires_at
      FROM (${matches}) AS match LIMIT ${maxCount}
    ) AS pin HAVING count(*) > 0
  `.execute(database);
  return rows[0] ?? { count: 0, json: '[]' };
}

export function listPins(
  database: Database,
  layer: MapLayer,
  filter: MapFilter,
  maxCount: number,
): Promise<SerializedPins> {
  return serializePins(database, selectMatches(layer, filter), maxCount);
}

/** The pins beside the clusters: items at `positions`, and optionally all emergencies. */
export function listUnclusteredPins(
  database: Database,
  layer: MapLayer,
  filter: MapFilter,
  selection: { positions: Coordinate[]; hasEmergencyPins: boolean; maxCount: number },
): Promise<SerializedPins> {
  const matches = sql`(${selectMatches(layer, filter)}) AS match`;
  const points = selection.positions.map(({ lat, lng }) => `(${lng},${lat})`);
  const singleItems = sql`
    SELECT match.* FROM unnest(${points}::point[]) AS single (location), ${matches}
    WHERE point(lng, lat) <@ box(single.location)`;
  const selected = selection.hasEmergencyPins
    ? sql`${singleItems} UNION SELECT * FROM ${matches} WHERE ${IS_OPEN_EMERGENCY}`
    : singleItems;
  return serializePins(database, selected, selection.maxCount);
}

/** Groups the matches within `strip`. */
export async function listCellGroups(
  database: Database,
  layer: MapLayer,
  filter: MapFilter,
  cellSize: number,
  strip: Strip,
): Promise<CellGroup[]> {
  // The offsets make the values non-negative, and keep a subnormal coordinate from underflowing.
  const { rows } = await sql<CellGroup>`
    ${PLAN_EACH_CALL} SELECT floor((lng + 180) / ${cellSize}) AS column_index,
      floor((lat + 90) / ${cellSize}) AS row_index,
      ${IS_OPEN_EMERGENCY} AS is_emergency,
      count(*)::integer AS count, sum(lat) AS lat_sum, sum(lng) AS lng_sum
    FROM (${selectStripMatches([layer], filter, strip)}) AS match
    GROUP BY 1, 2, 3
  `.execute(database);
  return rows;
}

const TOTALS = sql<MapItemList['totals']>`json_build_object(
  'open_count', count(*) FILTER (WHERE status = 'open'),
  'emergency_count', count(*) FILTER (WHERE ${IS_OPEN_EMERGENCY}),
  'helped_count', count(*) FILTER (WHERE status = 'helped'),
  'lost_pet_count', count(*) FILTER (WHERE status = 'active'))`;

function getOnlyRow<TRow>({ rows: [row] }: { rows: TRow[] }): TRow {
  if (!row) throw new Error('a query without GROUP BY or FROM returned no row');
  return row;
}

export async function countMatches(
  database: Database,
  layers: MapLayer[],
  filter: MapFilter,
  strip: Strip,
) {
  const result = await sql<{ totals: MapItemList['totals'] }>`
    ${PLAN_EACH_CALL} SELECT ${TOTALS} AS totals
    FROM (${selectStripMatches(layers, filter, strip)}) AS match
  `.execute(database);
  return getOnlyRow(result).totals;
}

export interface PagePosition {
  origin: Coordinate;
  lastKey: CursorKey | undefined;
}

export interface NearestItem {
  id: string;
  kind: MapItemKind;
  haversine: number;
}

/** The haversine of the central angle, which grows with distance. The offsets prevent underflow. */
function calculateHaversine(origin: Coordinate) {
  return sql<number>`(
    sin(radians(lat + 90 - ${origin.lat + 90}) / 2) ^ 2 + cos(radians(lat + 360)) *
    ${Math.cos((origin.lat * Math.PI) / 180)} * sin(radians(lng + 180 - ${origin.lng + 180}) / 2) ^ 2)`;
}

/** One page of matches by distance, with the totals of all matches. */
export async function listNearestItems(
  database: Database,
  layers: MapLayer[],
  filter: MapFilter,
  { origin, lastKey }: PagePosition,
) {
  const matches = sql.join(
    layers.map((layer) => selectMatches(layer, filter)),
    sql` UNION ALL `,
  );
  const result = await sql<{ totals: MapItemList['totals']; items: NearestItem[] }>`
    WITH match AS (
      SELECT id, kind, status, is_emergency, ${calculateHaversine(origin)} AS haversine
      FROM (${matches}) AS item)
    SELECT
      (SELECT ${TOTALS} FROM match) AS totals,
      to_json(ARRAY(
        SELECT json_build_object('id', id, 'kind', kind, 'haversine', haversine) FROM (
          SELECT * FROM match
          ${lastKey ? sql`WHERE (haversine, id) > (${lastKey[0]}, ${lastKey[1]})` : sql``}
          ORDER BY haversine, id LIMIT ${sql.lit(PAGE_SIZE + 1)}) AS nearest)) AS items
  `.execute(database);
  return getOnlyRow(result);
}
