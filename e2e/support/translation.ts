import { createInstance } from 'i18next';
import { resources } from '@/locales';

export const SCENE_LANGUAGE = process.env.SCENE_LANGUAGE ?? 'en';

const i18n = createInstance();
void i18n.init({
  resources,
  lng: SCENE_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The app's text in `SCENE_LANGUAGE`, so that a scene's locators work in every language. */
export const { t } = i18n;
