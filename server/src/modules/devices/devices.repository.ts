import { sql, type Insertable } from 'kysely';
import type { Devices } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';

const MAX_DEVICES_PER_USER = 10;

type DeviceRow = Insertable<Devices>;

/** A row without a position keeps the stored one, unless alerts are off or the user changed. */
export async function upsertDevice(transaction: Database, device: DeviceRow): Promise<void> {
  const keepsPosition = sql`
    excluded.last_lat IS NULL AND excluded.alerts_on AND excluded.user_id = devices.user_id
  `;
  await transaction
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        ...device,
        last_lat: sql`CASE WHEN ${keepsPosition} THEN devices.last_lat ELSE excluded.last_lat END`,
        last_lng: sql`CASE WHEN ${keepsPosition} THEN devices.last_lng ELSE excluded.last_lng END`,
      }),
    )
    .execute();
}

/** Removes the token from other devices, and locks it until the transaction ends. */
export async function releasePushToken(transaction: Database, device: DeviceRow): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${device.push_token}, 0))`.execute(
    transaction,
  );
  await transaction
    .deleteFrom('devices')
    .where('push_token', '=', device.push_token)
    .where('id', '<>', device.id)
    .execute();
}

/** Deletes the user's least recently updated devices beyond the limit, never `device` itself. */
export async function deleteExcessDevices(transaction: Database, device: DeviceRow): Promise<void> {
  const excessDeviceIds = transaction
    .selectFrom('devices')
    .select('id')
    .where('user_id', '=', device.user_id)
    .where('id', '<>', device.id)
    .orderBy('updated_at', 'desc')
    .offset(MAX_DEVICES_PER_USER - 1);
  await transaction.deleteFrom('devices').where('id', 'in', excessDeviceIds).execute();
}
