import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { Preferences } from '@/stores/preferences.store';
import type { FakeDeviceState } from '../../dev/fakes/fake-device';
import { SETTINGS_STORAGE_KEY, type PreviewSettings } from '../../dev/preview/preview-controls';
import { Phone } from './phone';
import { createSignedInStorage } from './phone-storage';
import type { TestApi } from './test-api';
import type { TestUser } from './test-user';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

export interface PhoneOptions extends Partial<FakeDeviceState> {
  preferences?: Partial<Preferences>;
  textScale?: number;
  context?: BrowserContextOptions;
  /** Runs before the app loads, to intercept its first requests. */
  prepare?: (phone: Phone) => Promise<unknown>;
}

/** With a `user`, the phone is signed in and onboarded, with alerts on and all permissions. */
export async function createPhone(
  { browser, baseURL, api }: { browser: Browser; baseURL: string; api: TestApi },
  user: TestUser | null,
  { preferences, textScale, context: contextOptions, prepare, ...deviceState }: PhoneOptions,
): Promise<Phone> {
  const permission = user ? 'granted' : 'undetermined';
  const settings: PreviewSettings = {
    apiBaseUrl: api.url,
    textScale,
    device: {
      locationPermission: permission,
      cameraPermission: permission,
      notificationPermission: permission,
      ...deviceState,
    },
  };
  const storage = {
    [SETTINGS_STORAGE_KEY]: settings,
    ...(user && createSignedInStorage(await user.startSession(), preferences)),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    locale: 'en-UY',
    timezoneId: 'America/Montevideo',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    ...contextOptions,
  });
  // The app opens no WebSocket. This keeps a running Metro from reloading the page during a test.
  await context.routeWebSocket(/./, () => undefined);
  await context.clock.install({ time: Date.now() + api.clockOffsetMs });

  const phone = new Phone(await context.newPage(), api.url);
  await prepare?.(phone);
  return phone;
}
