import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Platform } from 'react-native';

import { requestApi } from '@/services/api';
import { clearLocalSession } from '@/services/local-session';
import { addOutboxItem, getUserOutboxItems } from '@/stores/outbox.store';
import { requestConfirmation, showActionSheet, showSnackbar } from '@/stores/overlay.store';
import { updatePreferences } from '@/stores/preferences.store';
import { setSessionUser } from '@/stores/session.store';

import { startTestServices } from '../../dev/fake-api/test-setup';
import { App } from '../../app/App';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const mockRenderMap = jest.fn();

jest.mock('../../app/tabs/MapScreen', () => ({ MapScreen: () => mockRenderMap() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

let services;

beforeEach(async () => {
  SplashScreen.hide.mockClear();
  mockRenderMap.mockImplementation(() => null);
  services = await startTestServices();
});
afterEach(() => services.stop());

async function renderApp() {
  render(<App adapters={services.adapters} />);
  await act(async () => undefined);
}

it('opens Sign in without a session', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('hides the splash screen once the first screen is ready', async () => {
  await renderApp();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('resumes onboarding at the stored step', async () => {
  await services.signInAs();
  updatePreferences({ onboardingStep: 'notifications' });

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Turn on alerts' })).toBeOnTheScreen();
});

it('opens the tabs for a stored session while the server is unreachable', async () => {
  await services.signInAs();
  services.api.isReachable = false;

  await renderApp();

  expect(await screen.findByRole(TAB_ROLE, { name: 'Map', selected: true })).toBeOnTheScreen();
});

it('opens New Report from the tab bar', async () => {
  await services.signInAs();
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

  expect(await screen.findByText('Add photos')).toBeOnTheScreen();
});

it('replaces the tabs with the notice when the account is suspended', async () => {
  const user = await services.signInAs();
  await renderApp();
  await screen.findByRole(TAB_ROLE, { name: 'Map' });

  await act(() => setSessionUser(Object.assign(user, { suspended: true })));

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.queryByRole(TAB_ROLE, { name: 'Map' })).toBeNull();
});

it('announces the screen that replaces the tabs', async () => {
  const user = await services.signInAs();
  await renderApp();
  await screen.findByRole(TAB_ROLE, { name: 'Map' });
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await act(() => setSessionUser(Object.assign(user, { suspended: true })));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Your account is suspended',
    { queue: true },
  );
});

it("removes a snackbar's action when another screen opens", async () => {
  await services.signInAs();
  await renderApp();
  act(() => showSnackbar('Location is off', { label: 'Open settings', onPress: jest.fn() }));
  await screen.findByText('Location is off');

  fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

  await screen.findByText('Add photos');
  expect(screen.queryByText('Location is off')).toBeNull();
});

it.each([
  ['confirmation', requestConfirmation],
  ['action sheet', showActionSheet],
])('closes an open %s when the session ends', async (_name, openDialog) => {
  await services.signInAs();
  await renderApp();
  await screen.findByRole(TAB_ROLE, { name: 'Map' });
  act(() => void openDialog({ title: 'Bruno', message: '', confirmLabel: 'Block', actions: [] }));
  await screen.findByText('Bruno');

  await act(() => clearLocalSession());

  expect(screen.queryByText('Bruno')).toBeNull();
});

it('says why Sign in appears when the server ends the session', async () => {
  await services.signInAs();
  await renderApp();
  await screen.findByRole(TAB_ROLE, { name: 'Map' });
  services.api.state.userIdsByAccessToken.clear();
  services.api.state.userIdsByRefreshToken.clear();

  await act(() => requestApi('get', '/me').catch(() => undefined));

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

describe('after a screen throws', () => {
  let user, consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    user = await services.signInAs();
    services.api.isReachable = false;
    mockRenderMap.mockImplementation(() => {
      throw new Error('Render failure injected by the test');
    });
  });
  afterEach(() => consoleError.mockRestore());

  async function restartApp() {
    const restartButton = await screen.findByRole('button', { name: 'Restart' });
    mockRenderMap.mockImplementation(() => null);
    fireEvent.press(restartButton);
    await screen.findByRole(TAB_ROLE, { name: 'Map' });
  }

  it('hides the splash screen to show the notice', async () => {
    await renderApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('keeps the outbox through a restart', async () => {
    const payload = {
      need: 'health',
      description: 'Cat with a hurt leg',
      is_emergency: false,
      lat: 0,
      lng: 0,
    };
    await addOutboxItem({
      clientUuid: 'unsent-report',
      userId: user.id,
      content: { kind: 'report', payload },
      photos: [],
      createdAt: Date.now(),
      status: 'pending',
      failureCount: 0,
      lastErrorCode: null,
      nextAttemptAt: 0,
      rateLimitedUntil: 0,
    });
    await renderApp();

    await restartApp();

    expect(getUserOutboxItems(user.id)).toMatchObject([
      { clientUuid: 'unsent-report', status: 'pending' },
    ]);
  });
});
