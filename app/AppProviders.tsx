import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AdaptersContext, type Adapters } from '@/adapters';
import { UiProvider } from '@/components/layout/UiProvider';
import { useLocationTracking } from '@/hooks/useLocationTracking';
import { i18n } from '@/locales/i18n';
import { queryClient } from '@/services/query-client';

function LocationTracker() {
  useLocationTracking();
  return null;
}

/** Everything that a screen needs except navigation and the safe area, which the entry provides. */
export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <LocationTracker />
          <UiProvider>{children}</UiProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
