import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { AuthenticatedUser } from '../../http/authentication.js';
import { deleteExcessDevices, releasePushToken, upsertDevice } from './devices.repository.js';
import type { putDeviceOperation } from './devices.schemas.js';

type DeviceInput = z.output<typeof putDeviceOperation.body>;

/** A device id or push token passes to whoever registers it last: one phone, another account. */
export async function registerDevice(
  context: AppContext,
  user: AuthenticatedUser,
  deviceId: string,
  { lat, lng, ...preferences }: DeviceInput,
): Promise<void> {
  const device = {
    ...preferences,
    id: deviceId,
    user_id: user.id,
    session_id: user.sessionId,
    last_lat: preferences.alerts_on ? (lat ?? null) : null,
    last_lng: preferences.alerts_on ? (lng ?? null) : null,
    updated_at: context.clock.now(),
  };
  await context.database.transaction().execute(async (transaction) => {
    await releasePushToken(transaction, device);
    await upsertDevice(transaction, device);
    await deleteExcessDevices(transaction, device);
  });
}
