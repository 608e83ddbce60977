import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { WriteOptions } from '../import.types.js';
import { createRecordSets } from '../record-sets.js';
import { createNameAndCoordinateKey } from '../values.js';
import type { ImportedHotline } from './parse-hotlines.js';

/** Inserts every hotline, or updates the one with its name and coordinates, in one transaction. */
export async function writeHotlines(
  database: Database,
  hotlines: readonly ImportedHotline[],
  { isBundled }: WriteOptions,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // EXCLUSIVE mode serializes concurrent imports and does not block reads.
    await sql`LOCK TABLE hotlines IN EXCLUSIVE MODE`.execute(transaction);
    const storedHotlines = await transaction
      .selectFrom('hotlines')
      .select(['id', 'name', 'lat', 'lng'])
      .execute();
    const idsByKey = new Map(
      storedHotlines.map((stored) => [createNameAndCoordinateKey(stored), stored.id]),
    );

    const rows = hotlines.map((hotline) => ({
      ...hotline,
      id: idsByKey.get(createNameAndCoordinateKey(hotline)) ?? randomUUID(),
    }));
    for (const recordSet of createRecordSets('hotlines', rows)) {
      await sql`
        INSERT INTO hotlines (id, name, phone, lat, lng, radius_meters, is_bundled)
        SELECT id, name, phone, lat, lng, radius_meters, ${isBundled} FROM ${recordSet}
        ON CONFLICT (id) DO UPDATE SET
          name = excluded.name, phone = excluded.phone, lat = excluded.lat, lng = excluded.lng,
          radius_meters = excluded.radius_meters, is_bundled = excluded.is_bundled
        WHERE hotlines.is_bundled OR NOT excluded.is_bundled
      `.execute(transaction);
    }
    await sql`ANALYZE hotlines`.execute(transaction);
  });
}
