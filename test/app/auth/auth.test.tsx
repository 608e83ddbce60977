import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOverlayStore } from '@/stores/overlay.store';
import { useSessionStore } from '@/stores/session.store';

import { createUser, FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { ForgotPasswordScreen } from '../../../app/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../../app/auth/ResetPasswordScreen';
import { SignInScreen } from '../../../app/auth/SignInScreen';
import { SignUpScreen } from '../../../app/auth/SignUpScreen';

let api, adapters, stop;

beforeEach(async () => {
  ({ api, adapters, stop } = await startTestServices());
});
afterEach(async () => {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await stop();
});

// react-hook-form updates its state asynchronously after a change.
const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
const waitUntilIdle = (name) => screen.findByRole('button', { name, busy: false });
const getSessionEmail = () => useSessionStore.getState().user?.email;

describe('SignInScreen', () => {
  beforeEach(async () => {
    api.state.users.push(createUser({ email: 'ana@example.com' }));
    await renderScreen(SignInScreen, { adapters, name: 'SignIn' });
    await fillField('E-mail', 'ana@example.com');
    await fillField('Password', 'a long password');
  });

  it('sends one request when submitted twice', async () => {
    await act(async () => {
      fireEvent(screen.getByLabelText('Password'), 'submitEditing');
      fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    });
    await waitUntilIdle('Sign in');

    expect(api.getRequests('post', '/auth/login')).toHaveLength(1);
  });

  it('keeps the input when the server is unreachable', async () => {
    api.isReachable = false;

    await pressButton('Sign in');

    expect(await screen.findByText(/could not reach Pawflare/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
  });

  it('sends nothing for a malformed e-mail address', async () => {
    await fillField('E-mail', 'ana');

    await pressButton('Sign in');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/login')).toEqual([]);
  });
});

describe('SignUpScreen', () => {
  const acceptRules = () => act(async () => fireEvent.press(screen.getByRole('checkbox')));

  beforeEach(async () => {
    await renderScreen(SignUpScreen, { adapters, name: 'SignUp' });
    await fillField('First name', 'Ana');
    await fillField('Surname', 'Silva');
    await fillField('E-mail', 'ana@example.com');
    await fillField('Password', 'a long password');
  });

  it('requires the community rules to be accepted', async () => {
    await pressButton('Create account');

    expect(await screen.findByText('Accept the community rules to continue.')).toBeOnTheScreen();
  });

  it('creates no account when the disclaimer is cancelled', async () => {
    await acceptRules();
    await pressButton('Create account');

    await pressButton('Cancel');
    await waitUntilIdle('Create account');

    expect(api.getRequests('post', '/auth/signup')).toEqual([]);
  });

  it('does not repeat the disclaimer after a refused attempt', async () => {
    api.failNext('post', '/auth/signup', new FakeProblem(409, 'email_taken'));
    await acceptRules();
    await pressButton('Create account');
    await pressButton('I understand');
    await screen.findByText(/already exists/);
    await waitUntilIdle('Create account');

    await fillField('E-mail', 'ana.silva@example.com');
    await pressButton('Create account');

    await waitFor(() => expect(getSessionEmail()).toBe('ana.silva@example.com'));
    await waitUntilIdle('Create account');
  });
});

describe('ForgotPasswordScreen without mail on the server', () => {
  const renderWithSupportEmail = (support_email) => {
    api.handle('get', '/about', () => ({ support_email, is_password_reset_available: false }));
    return renderScreen(ForgotPasswordScreen, { adapters, name: 'ForgotPassword' });
  };

  it('offers to write to the support address', async () => {
    await renderWithSupportEmail('help@example.com');

    await pressButton('Write to support, help@example.com');

    expect(adapters.device.getState().openedUrls).toEqual(['mailto:help@example.com']);
  });

  it('refers to the operator when there is no support address', async () => {
    await renderWithSupportEmail(null);

    expect(await screen.findByText(/Ask the organisation/)).toBeOnTheScreen();
  });
});

it('ResetPasswordScreen attaches a refused code to the code field', async () => {
  api.handle('post', '/auth/password-reset/confirm', () => {
    throw new FakeProblem(400, 'invalid_reset_code');
  });
  await renderScreen(ResetPasswordScreen, {
    adapters,
    name: 'ResetPassword',
    params: { email: 'ana@example.com' },
  });
  await fillField('6-digit code', '123456');
  await fillField('New password', 'a long password');

  await pressButton('Save and sign in');

  expect(await screen.findByHintText(/code is incorrect/)).toBe(
    screen.getByLabelText('6-digit code'),
  );
});
