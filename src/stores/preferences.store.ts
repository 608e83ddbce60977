import { z } from 'zod';
import { omitKey } from '@/utils/record';
import { createPersistedStore } from './persisted-store';
import { getUserId, requireUserId, useUserId } from './session.store';
import { coordinateSchema, NEED_TYPES, needSchema } from './stored.schemas';

export const ALERT_RADII_METERS = [1000, 3000, 5000] as const;

const preferencesSchema = z.object({
  onboardingStep: z.enum(['location', 'notifications', 'done']),
  /** Stands in for the position while location is denied. */
  city: coordinateSchema.extend({ name: z.string() }).nullable(),
  alertsOn: z.boolean(),
  alertRadiusMeters: z.literal(ALERT_RADII_METERS),
  alertNeedTypes: z.array(needSchema),
  lostPetAlertsOn: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = {
  onboardingStep: 'location',
  city: null,
  alertsOn: false,
  alertRadiusMeters: 5000,
  alertNeedTypes: [...NEED_TYPES],
  lostPetAlertsOn: false,
};

const stateSchema = z.object({ preferencesByUserId: z.record(z.string(), preferencesSchema) });

export const usePreferencesStore = createPersistedStore({
  name: 'pawflare.preferences',
  version: 1,
  schema: stateSchema,
  initialState: { preferencesByUserId: {} },
});

function selectPreferences(state: z.infer<typeof stateSchema>, userId: string | null) {
  return (userId && state.preferencesByUserId[userId]) || DEFAULT_PREFERENCES;
}

/** The signed-in user's preferences; the defaults while signed out. */
export function getPreferences(): Preferences {
  return selectPreferences(usePreferencesStore.getState(), getUserId());
}

export function usePreferences(): Preferences {
  const userId = useUserId();
  return usePreferencesStore((state) => selectPreferences(state, userId));
}

export function updatePreferences(changes: Partial<Preferences>): void {
  const userId = requireUserId();
  usePreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: { ...preferencesByUserId, [userId]: { ...getPreferences(), ...changes } },
  }));
}

export async function deleteUserPreferences(userId: string): Promise<void> {
  await usePreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: omitKey(preferencesByUserId, userId),
  }));
}
