import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n, selectLanguage } from '@/locales/i18n';

/** Follows the system language, which Android can change without restarting the app. */
export function useSystemLanguage(): void {
  const language = selectLanguage(useLocales());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
