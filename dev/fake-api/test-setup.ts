import { clearLocalSession, startSession } from '@/services/local-session';
import { queryClient } from '@/services/query-client';
import { startServices } from '@/services/startup';
import { updatePreferences } from '@/stores/preferences.store';
import type { User } from '@/types/api.types';
import { createFakeAdapters, type FakeAdapterOptions } from '../fakes';
import { createUser, startFakeApi } from './index';

/**
 * Starts the fake API and the app's services on fake adapters, signed out. Call `stop` after the
 * test, when its components are unmounted.
 */
export async function startTestServices(deviceState: FakeAdapterOptions = {}) {
  const api = await startFakeApi();
  const adapters = createFakeAdapters({ ...deviceState, apiBaseUrl: api.baseUrl });
  await startServices(adapters);

  /** Signs in a user who has finished onboarding. */
  async function signInAs(user: User = createUser()): Promise<User> {
    await startSession(api.state.createSession(user));
    updatePreferences({ onboardingStep: 'done' });
    return user;
  }

  async function stop(): Promise<void> {
    await clearLocalSession();
    await api.close();
    queryClient.clear();
  }

  return { api, adapters, signInAs, stop };
}
