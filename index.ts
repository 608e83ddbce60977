import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createNativeAdapters } from '@/adapters/native';
import { runBackgroundSync } from '@/services/background-sync';
import { createStreamPushGateway } from '@/services/stream-push';
import { App } from './app/App';

const adapters = { ...createNativeAdapters(), push: createStreamPushGateway() };

adapters.backgroundTask.defineTask(() => runBackgroundSync(adapters));

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { adapters }),
  ),
);
