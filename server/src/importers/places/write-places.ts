import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { WriteOptions } from '../import.types.js';
import { createRecordSets } from '../record-sets.js';
import { matchPlaces } from './match-places.js';
import { hasElementType } from './osm-id.js';
import type { ImportedPlace } from './parse-places.js';

/** Inserts or updates every place in one transaction. */
export async function writePlaces(
  database: Database,
  places: readonly ImportedPlace[],
  { isBundled }: WriteOptions,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // EXCLUSIVE mode serializes concurrent imports and does not block reads.
    await sql`LOCK TABLE places IN EXCLUSIVE MODE`.execute(transaction);
    const storedPlaces = await transaction
      .selectFrom('places')
      .select(['id', 'name', 'lat', 'lng', 'osm_id'])
      .execute();
    const matches = matchPlaces(places, storedPlaces);

    const rows = places.map((place) => {
      const stored = matches.get(place);
      const osm_id = selectOsmId(place.osm_id, stored?.osm_id ?? null);
      return { ...place, id: stored?.id ?? randomUUID(), osm_id };
    });
    for (const recordSet of createRecordSets('places', rows)) {
      await sql`
        INSERT INTO places
          (id, kind, name, lat, lng, phone, address, opening_hours, osm_id, is_bundled)
        SELECT id, kind, name, lat, lng, phone, address, opening_hours, osm_id, ${isBundled}
        FROM ${recordSet}
        ON CONFLICT (id) DO UPDATE SET
          kind = excluded.kind, name = excluded.name, lat = excluded.lat, lng = excluded.lng,
          phone = excluded.phone, address = excluded.address,
          opening_hours = excluded.opening_hours, osm_id = excluded.osm_id,
          is_bundled = excluded.is_bundled
        WHERE places.is_bundled OR NOT excluded.is_bundled
      `.execute(transaction);
    }
    await sql`ANALYZE places`.execute(transaction);
  });
}

/** Keeps the more specific of the two ids. */
function selectOsmId(importedId: string | null, storedId: string | null): string | null {
  return importedId && hasElementType(importedId) ? importedId : (storedId ?? importedId);
}
