import '../global.css';

import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import type { Adapters } from '@/adapters';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSystemLanguage } from '@/hooks/useSystemLanguage';
import { queryClient } from '@/services/query-client';
import { hideActionSnackbar } from '@/stores/overlay.store';
import { useTheme } from '@/theme';
import { createNavigationTheme } from '@/theme/navigation-theme';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  useSystemLanguage();
  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="auto" />
      {/* A restart drops the cached responses, which can be the cause. The outbox is untouched. */}
      <ErrorBoundary onError={SplashScreen.hide} onRestart={() => queryClient.clear()}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}

function AppNavigation() {
  const isReady = useAppStartup();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  if (!isReady) return null;

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={SplashScreen.hide}
      onStateChange={hideActionSnackbar}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
