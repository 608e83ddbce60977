import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n, selectLanguage } from '@/locales/i18n';

/** Follows the system language, which Android can change without restarting the app. */
export function useSystemLanguage(): void {
  const locales = useLocales();
  // Also runs when only the region changes: `languageChanged` resets the caches in format.ts.
  useEffect(() => {
    void i18n.changeLanguage(selectLanguage(locales));
  }, [locales]);
}
