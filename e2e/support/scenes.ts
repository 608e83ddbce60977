import { captureScreen, SCENE_TEXT_SCALE } from './capture-screen';
import { test } from './fixtures';
import type { Phone } from './phone';
import { SCENE_LANGUAGE } from './translation';

const LOCALE_REGIONS: Record<string, string> = { tr: 'TR' };

/** A test that starts from the demo data and saves screenshots. */
export const scene = test.extend<{ capture: (phone: Phone, name: string) => Promise<void> }>({
  api: async ({ api }, use) => {
    await api.resetData({ seed: true });
    await use(api);
  },

  openPhone: async ({ openPhone }, use) => {
    const locale = `${SCENE_LANGUAGE}-${LOCALE_REGIONS[SCENE_LANGUAGE] ?? 'UY'}`;
    await use((user, options) =>
      openPhone(user, {
        textScale: SCENE_TEXT_SCALE,
        ...options,
        context: { locale, deviceScaleFactor: 1.5, ...options?.context },
      }),
    );
  },

  capture: async ({}, use) => use(captureScreen),
});
