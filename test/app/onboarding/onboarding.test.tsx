import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOverlayStore } from '@/stores/overlay.store';
import { getPreferences, updatePreferences } from '@/stores/preferences.store';

import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { CityPickerScreen } from '../../../app/onboarding/CityPickerScreen';
import { LocationPermissionScreen } from '../../../app/onboarding/LocationPermissionScreen';
import { NotificationPermissionScreen } from '../../../app/onboarding/NotificationPermissionScreen';

const ISTANBUL = { name: 'Istanbul', lat: 41.01, lng: 28.95 };

let api, adapters, stop;

beforeEach(async () => {
  const services = await startTestServices({
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  ({ api, adapters, stop } = services);
  await services.signInAs();
  updatePreferences({ onboardingStep: 'location' });
  api.handle('get', '/cities', () => ({
    items: [{ id: 1, country_code: 'TR', ...ISTANBUL }],
    next_cursor: null,
  }));
});
afterEach(async () => {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await stop();
});

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('LocationPermissionScreen', () => {
  async function answerPrompt(promptResult) {
    adapters.device.setState({ promptResult });
    const result = await renderScreen(LocationPermissionScreen, {
      adapters,
      name: 'LocationPermission',
    });
    await pressButton('Allow location');
    return result;
  }

  it('continues to the notification step when granted', async () => {
    await answerPrompt('granted');

    await waitFor(() => expect(getPreferences().onboardingStep).toBe('notifications'));
  });

  it('opens the city picker when denied', async () => {
    const { navigationActions } = await answerPrompt('denied');

    await waitFor(() =>
      expect(navigationActions).toMatchObject([{ payload: { name: 'CityPicker' } }]),
    );
  });
});

describe('NotificationPermissionScreen', () => {
  it.each([
    ['Turn on alerts', 'granted', true],
    ['Turn on alerts', 'denied', false],
    ['Not now', 'granted', false],
  ])(
    'ends onboarding after "%s" with prompt result %s and alertsOn %s',
    async (button, promptResult, alertsOn) => {
      adapters.device.setState({ promptResult });
      await renderScreen(NotificationPermissionScreen, {
        adapters,
        name: 'NotificationPermission',
      });

      await pressButton(button);

      await waitFor(() =>
        expect(getPreferences()).toMatchObject({ onboardingStep: 'done', alertsOn }),
      );
    },
  );
});

describe('CityPickerScreen', () => {
  async function searchCities() {
    const result = await renderScreen(CityPickerScreen, { adapters, name: 'CityPicker' });
    fireEvent.changeText(screen.getByLabelText('City name'), 'Ist');
    return result;
  }

  it('stores the city and continues onboarding', async () => {
    await searchCities();

    await pressButton('Istanbul, TR');

    expect(getPreferences()).toMatchObject({ city: ISTANBUL, onboardingStep: 'notifications' });
  });

  it('goes back without restarting onboarding when opened from the map', async () => {
    updatePreferences({ onboardingStep: 'done' });
    const { navigationActions } = await searchCities();

    await pressButton('Istanbul, TR');

    expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
    expect(getPreferences().onboardingStep).toBe('done');
  });

  it('can be skipped while the server is unreachable', async () => {
    api.isReachable = false;
    await searchCities();
    await screen.findByText('You are offline');

    await pressButton('Choose later');

    expect(getPreferences()).toMatchObject({ city: null, onboardingStep: 'notifications' });
  });
});
