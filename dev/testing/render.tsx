import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import type { Adapters } from '@/adapters';
import { useLocationStore } from '@/stores/location.store';
import type { RootScreenProps, RootStackParamList } from '@/types/navigation.types';
import { AppProviders } from '../../app/AppProviders';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Renders `element` inside the app's providers, without navigation. */
export async function renderWithProviders(element: ReactElement, adapters: Adapters) {
  useLocationStore.setState(useLocationStore.getInitialState());
  const result = render(element, {
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  // Lets the location permission and the first fix resolve.
  await act(async () => undefined);
  return result;
}

/**
 * Renders `Screen` as the only route of a stack. Navigation that leaves the screen is not
 * performed, and is appended to `navigationActions` instead.
 */
export async function renderScreen<TRoute extends keyof RootStackParamList>(
  Screen: ComponentType<RootScreenProps<TRoute>>,
  {
    adapters,
    name,
    params,
  }: { adapters: Adapters; name: TRoute; params?: RootStackParamList[TRoute] },
) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const navigationActions: { type: string; payload?: object }[] = [];
  const result = await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name, params }] }}
      onUnhandledAction={(action) => navigationActions.push(action)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
    adapters,
  );
  return { ...result, navigationRef, navigationActions };
}
