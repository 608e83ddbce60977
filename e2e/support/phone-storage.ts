import type { Preferences } from '@/stores/preferences.store';
import type { Session } from '@/types/api.types';
import { TOKEN_STORAGE_PREFIX } from '../../dev/preview/preview-controls';

const ONBOARDED_PREFERENCES: Preferences = {
  onboardingStep: 'done',
  city: null,
  alertsOn: true,
  alertRadiusMeters: 5000,
  alertNeedTypes: ['health', 'food_water', 'adoption'],
  lostPetAlertsOn: false,
};

/** What the app has stored after a sign-in and the onboarding, by `localStorage` key. */
export function createSignedInStorage(
  { user, ...tokens }: Session,
  preferences: Partial<Preferences> = {},
) {
  const preferencesByUserId = { [user.id]: { ...ONBOARDED_PREFERENCES, ...preferences } };
  return {
    [`${TOKEN_STORAGE_PREFIX}pawflare.tokens`]: tokens,
    'pawflare.session': { version: 1, state: { user } },
    'pawflare.preferences': { version: 1, state: { preferencesByUserId } },
  };
}
