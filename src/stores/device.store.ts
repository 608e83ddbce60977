import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createPersistedStore } from './persisted-store';

const MAX_SHOWN_NOTIFICATION_COUNT = 200;

const identitySchema = z.object({ deviceId: z.string(), pushToken: z.string() });

export const useDeviceStore = createPersistedStore({
  name: 'pawflare.device',
  version: 1,
  schema: z.object({
    identity: identitySchema.nullable(),
    /** Notifications that must not be shown again, most recent last. */
    shownNotificationIds: z.array(z.string()),
  }),
  initialState: { identity: null, shownNotificationIds: [] },
});

/** The identifiers of this installation, generated on first use. */
export function getDeviceIdentity(): z.infer<typeof identitySchema> {
  const storedIdentity = useDeviceStore.getState().identity;
  if (storedIdentity) return storedIdentity;
  const identity = { deviceId: randomUUID(), pushToken: randomUUID() };
  useDeviceStore.setState({ identity });
  return identity;
}

export function isNotificationShown(id: string): boolean {
  return useDeviceStore.getState().shownNotificationIds.includes(id);
}

export async function markNotificationsShown(ids: string[]): Promise<void> {
  await useDeviceStore.setState(({ shownNotificationIds }) => ({
    shownNotificationIds: [...new Set([...shownNotificationIds, ...ids])].slice(
      -MAX_SHOWN_NOTIFICATION_COUNT,
    ),
  }));
}
