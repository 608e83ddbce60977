// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources, type Language } from './index';

const FALLBACK_LANGUAGE: Language = 'en';

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** Returns the first of the user's preferred `locales` that has a catalog. */
export function selectLanguage(locales: Pick<Locale, 'languageCode'>[]): Language {
  return (
    locales.map((locale) => locale.languageCode).find(isSupportedLanguage) ?? FALLBACK_LANGUAGE
  );
}

export function getLanguage(): Language {
  return selectLanguage(getLocales());
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
