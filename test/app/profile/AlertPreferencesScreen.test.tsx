import { screen, userEvent } from '@testing-library/react-native';
import { getPreferences, updatePreferences } from '@/stores/preferences.store';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { AlertPreferencesScreen } from '../../../app/profile/AlertPreferencesScreen';

let services;

afterEach(async () => {
  await services.stop();
});

async function renderPreferences(alertsOn, deviceState = {}) {
  services = await startTestServices(deviceState);
  await services.signInAs();
  updatePreferences({ alertsOn });
  await renderScreen(AlertPreferencesScreen, {
    adapters: services.adapters,
    name: 'AlertPreferences',
  });
}

const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));

it('turns alerts on when the permission is granted', async () => {
  await renderPreferences(false, { notificationPermission: 'undetermined' });

  await pressControl('switch', 'Nearby alerts');

  expect(screen.getByRole('switch', { name: 'Nearby alerts' })).toBeChecked();
});

it('leaves alerts off and links to settings when the permission is refused', async () => {
  await renderPreferences(false, { notificationPermission: 'blocked' });

  await pressControl('switch', 'Nearby alerts');
  await pressControl('button', 'Open settings');

  expect(getPreferences().alertsOn).toBe(false);
  expect(services.adapters.device.getState().settingsOpenCount).toBe(1);
});

it('warns when alerts are on and the permission was revoked', async () => {
  await renderPreferences(true, { notificationPermission: 'blocked' });

  expect(await screen.findByText('Notifications are off for Pawflare.')).toBeOnTheScreen();
});

it('removes an unchecked need type', async () => {
  await renderPreferences(true);

  await pressControl('checkbox', 'Food & water');

  expect(getPreferences().alertNeedTypes).toEqual(['health', 'adoption']);
});

it('asks for a city while location is denied', async () => {
  await renderPreferences(true, { locationPermission: 'denied' });

  expect(await screen.findByRole('button', { name: 'Choose your city' })).toBeOnTheScreen();
});
