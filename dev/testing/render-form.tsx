import { afterEach, jest } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startServices } from '@/services/startup';
import type { RootStackParamList } from '@/types/navigation.types';
import { EditLostPetScreen } from '../../app/lost-pet/EditLostPetScreen';
import { NewLostPetScreen } from '../../app/lost-pet/NewLostPetScreen';
import { NewSightingScreen } from '../../app/lost-pet/NewSightingScreen';
import { AddToReportScreen } from '../../app/report/AddToReportScreen';
import { EditReportScreen } from '../../app/report/EditReportScreen';
import { NewReportScreen } from '../../app/report/NewReportScreen';
import { startTestServices } from '../fake-api/test-setup';
import type { FakeAdapterOptions } from '../fakes';
import { renderWithProviders } from './render';

export const DESCRIPTION = 'Cat with a hurt leg, under the van';

const Stack = createNativeStackNavigator<RootStackParamList>();
const EmptyScreen = () => null;

let stopServices: (() => Promise<void>) | undefined;

afterEach(async () => {
  jest.useRealTimers();
  await stopServices?.();
});

/** Starts the services with a signed-in user. They stop after the test. */
export async function startFormTest(deviceState: FakeAdapterOptions = {}) {
  const { api, adapters, signInAs, stop } = await startTestServices(deviceState);
  stopServices = stop;
  await signInAs();
  const navigation = createNavigationContainerRef<RootStackParamList>();

  /** Renders a form above the tabs, so that leaving it is a real navigation. */
  async function openForm(name: keyof RootStackParamList = 'NewReport', params?: object) {
    await renderWithProviders(
      <NavigationContainer
        ref={navigation}
        initialState={{ index: 1, routes: [{ name: 'Tabs' }, { name, params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="ReportDetail" component={EmptyScreen} />
          <Stack.Screen name="NewReport" component={NewReportScreen} />
          <Stack.Screen name="AddToReport" component={AddToReportScreen} />
          <Stack.Screen name="EditReport" component={EditReportScreen} />
          <Stack.Screen name="NewLostPet" component={NewLostPetScreen} />
          <Stack.Screen name="EditLostPet" component={EditLostPetScreen} />
          <Stack.Screen name="NewSighting" component={NewSightingScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
      adapters,
    );
  }

  /** Unmounts without any navigation event, then reloads the stores from storage. */
  async function restartApp(): Promise<void> {
    screen.unmount();
    await startServices(adapters);
  }

  const getRouteNames = () => navigation.getRootState()?.routes.map((route) => route.name);
  return {
    api,
    adapters,
    device: adapters.device,
    navigation,
    openForm,
    restartApp,
    getRouteNames,
  };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Goes from New Report's photo step, which must have a photo, to its location step. */
export async function completeFieldsStep({ description = DESCRIPTION, isEmergency = false } = {}) {
  await pressControl('Next');
  await pressControl('Health', 'radio');
  await enterText('Description', description);
  if (isEmergency) await pressControl('Emergency', 'switch');
  await pressControl('Next');
}

export async function reachLocationStep(fields?: Parameters<typeof completeFieldsStep>[0]) {
  await pressControl('Camera');
  await completeFieldsStep(fields);
}
