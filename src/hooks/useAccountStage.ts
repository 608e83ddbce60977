import { usePreferences } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';

export type AccountStage = 'signedOut' | 'suspended' | 'location' | 'notifications' | 'active';

/** Returns the stage that decides which routes exist. */
export function useAccountStage(): AccountStage {
  const user = useSessionStore((state) => state.user);
  const { onboardingStep } = usePreferences();
  if (!user) return 'signedOut';
  if (user.suspended) return 'suspended';
  return onboardingStep === 'done' ? 'active' : onboardingStep;
}
