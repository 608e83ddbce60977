import { sql, type RawBuilder } from 'kysely';
import { formatTimestamp } from '../../db/timestamps.js';
import { deriveHelpedExpiry, isLostPetOnMap, isReportOnMap } from '../visibility/visibility.js';
import type { MapItemKind, Pin } from './map.schemas.js';

export interface LayerRow extends Pin {
  owner_id: string;
  is_on_map: boolean;
}

/** Presents one table in the columns of a pin, so that one set of queries serves each kind. */
export interface MapLayer {
  kind: MapItemKind;
  /** The most pins and clusters, taken together, in one response. */
  maxMarkerCount: number;
  /** Reads only columns that the table's pin index includes. */
  selectRows(now: Date): RawBuilder<LayerRow>;
}

export const reportLayer: MapLayer = {
  kind: 'report',
  maxMarkerCount: 150,
  selectRows: (now) => sql`
    SELECT id, 'report' AS kind, lat, lng, need, is_emergency, status::text,
      CASE WHEN status = 'helped' THEN ${formatTimestamp(deriveHelpedExpiry())} END AS expires_at,
      owner_id, ${isReportOnMap(now)} AS is_on_map
    FROM reports`,
};

export const lostPetLayer: MapLayer = {
  kind: 'lost_pet',
  maxMarkerCount: 50,
  selectRows: () => sql`
    SELECT id, 'lost_pet' AS kind, lat, lng, NULL::need_type AS need, false AS is_emergency,
      'active' AS status, NULL AS expires_at, owner_id, ${isLostPetOnMap()} AS is_on_map
    FROM lost_pets`,
};
