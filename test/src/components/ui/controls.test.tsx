import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';

import { createFakeAdapters } from '../../../../dev/fakes';
import { renderWithProviders } from '../../../../dev/testing/render';
import { Button, Countdown, Photo, SwitchRow, TextField } from '@/components/ui/index';

const renderElement = (element) => renderWithProviders(element, createFakeAdapters());

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});
afterEach(() => jest.useRealTimers());

it('Button ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Send" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('SwitchRow toggles as one labelled switch', async () => {
  const onValueChange = jest.fn();
  await renderElement(<SwitchRow title="Alerts" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Alerts', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

describe('TextField', () => {
  it('counts code points', async () => {
    await renderElement(<TextField label="Note" value="🐕🐈 " maxCharacters={300} />);

    expect(screen.getByText('2 / 300')).toBeOnTheScreen();
  });

  it('reveals a password on request', async () => {
    await renderElement(<TextField isPassword label="Password" value="secret" />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('does not cap text scaling', async () => {
    await renderElement(<TextField label="Note" value="" />);

    expect(screen.getByLabelText('Note')).toHaveProp('maxFontSizeMultiplier', 0);
  });

  it('announces its error', async () => {
    await renderElement(<TextField label="Note" value="" error="Too short" />);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Too short',
      { queue: true },
    );
  });
});

describe('Photo', () => {
  const failLoading = () => act(() => screen.UNSAFE_getByType(Image).props.onError());

  it('says that a photo is unavailable when it fails to load', async () => {
    await renderElement(<Photo source={{ uri: 'file:///a.jpg' }} label="A cat" />);

    failLoading();

    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();
  });

  it('loads again when the URI changes after a failure', async () => {
    await renderElement(<Photo source={{ uri: 'file:///a.jpg' }} label="A cat" />);
    failLoading();

    screen.rerender(<Photo source={{ uri: 'file:///b.jpg' }} label="A cat" />);

    expect(screen.getByLabelText('A cat')).toBeOnTheScreen();
  });
});

describe('Countdown', () => {
  const renderCountdown = (durationMs) =>
    renderElement(
      <Countdown
        startsAt={new Date().toISOString()}
        endsAt={new Date(Date.now() + durationMs).toISOString()}
        formatSentence={(time) => `${time} left`}
      />,
    );

  it('keeps its spoken label while the seconds change', async () => {
    await renderCountdown(15 * 60_000);

    act(() => jest.advanceTimersByTime(8000));

    expect(screen.getByLabelText('15 minutes left')).toHaveTextContent('14:52 left');
  });

  it('stops at zero', async () => {
    await renderCountdown(2000);

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });
});
