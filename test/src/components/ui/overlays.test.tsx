import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Modal, View } from 'react-native';

import {
  requestConfirmation,
  showActionSheet,
  showSnackbar,
  useOverlayStore,
} from '@/stores/overlay.store';

import { createFakeAdapters } from '../../../../dev/fakes';
import { renderWithProviders } from '../../../../dev/testing/render';

beforeEach(async () => {
  jest.useFakeTimers();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await renderWithProviders(<View />, createFakeAdapters());
});
afterEach(() => jest.useRealTimers());

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('requestConfirmation', () => {
  function openConfirmation() {
    let result;
    act(() => {
      result = requestConfirmation({
        title: 'Withdraw?',
        message: 'Sure?',
        confirmLabel: 'Withdraw',
      });
    });
    return result;
  }

  it.each([
    ['Withdraw', true],
    ['Cancel', false],
  ])('resolves %s as %s', async (buttonName, expected) => {
    const result = openConfirmation();

    pressButton(buttonName);

    expect(await result).toBe(expected);
  });

  it("resolves false on Android's back button", async () => {
    const result = openConfirmation();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await result).toBe(false);
  });

  it("resolves false on VoiceOver's escape gesture", async () => {
    const result = openConfirmation();

    // A phone delivers the gesture only to a view that is not flattened.
    const nativeView = screen
      .UNSAFE_getByType(Modal)
      .find(({ props }) => props.collapsable === false);
    fireEvent(nativeView, 'accessibilityEscape');

    expect(await result).toBe(false);
  });

  it('resolves false when a newer request replaces it', async () => {
    const result = openConfirmation();

    openConfirmation();

    expect(await result).toBe(false);
  });
});

it('runs a sheet action after the sheet has closed', () => {
  const onPress = jest.fn(() => screen.queryByText('Options'));
  act(() =>
    showActionSheet({ title: 'Options', actions: [{ label: 'Share', icon: 'share', onPress }] }),
  );

  pressButton('Share');
  act(() => jest.advanceTimersByTime(1000));

  expect(onPress).toHaveReturnedWith(null);
});

describe('showSnackbar', () => {
  it('announces the message', async () => {
    await act(async () => showSnackbar('Report sent'));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Report sent',
      { queue: true },
    );
  });

  it('keeps a message that has an action', () => {
    act(() => showSnackbar('Alerts are off', { label: 'Open settings', onPress: jest.fn() }));

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('removes a message on Close without running its action', () => {
    const onPress = jest.fn();
    act(() => showSnackbar('Alerts are off', { label: 'Open settings', onPress }));

    pressButton('Close');

    expect(screen.queryByText('Alerts are off')).toBeNull();
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [1, 4000],
    [2, 8000],
  ])('at font scale %d removes the message after %d ms', (fontScale, durationMs) => {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    act(() => showSnackbar('Report sent'));
    act(() => jest.advanceTimersByTime(durationMs - 500));
    expect(screen.getByText('Report sent')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText('Report sent')).toBeNull();
  });
});
