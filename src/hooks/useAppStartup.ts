import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters';
import { startServices } from '@/services/startup';
import { fontAssets } from '@/theme/fonts';

/** Returns true once the fonts and the stored state are loaded. Throws if the state cannot be read. */
export function useAppStartup(): boolean {
  const adapters = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState<{ error?: unknown }>();

  useEffect(() => {
    startServices(adapters).then(
      () => setStartup({}),
      (error: unknown) => setStartup({ error }),
    );
  }, [adapters]);

  if (startup?.error) throw startup.error;
  // After a font error the app stays usable in the system font.
  return startup !== undefined && (areFontsLoaded || fontError !== null);
}
