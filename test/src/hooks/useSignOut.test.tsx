import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/ui';
import { getUserId } from '@/stores/session.store';
import { submitReport } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderWithProviders } from '../../../dev/testing/render';
import { useSignOut } from '@/hooks/useSignOut';

let api, adapters, stop, user;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  user = await services.signInAs();
});

afterEach(async () => {
  await stop();
});

function SignOutButton() {
  return <Button label="Sign out" onPress={useSignOut()} />;
}

async function pressSignOut({ hasUnsentReport }) {
  api.failNext('post', '/media', 'no_response');
  if (hasUnsentReport) await submitReport(adapters);
  await renderWithProviders(<SignOutButton />, adapters);
  await userEvent.press(screen.getByLabelText('Sign out'));
}

it('signs out without asking when nothing is unsent', async () => {
  await pressSignOut({ hasUnsentReport: false });

  await waitFor(() => expect(getUserId()).toBeNull());
});

it('stays signed in when the warning is cancelled', async () => {
  await pressSignOut({ hasUnsentReport: true });

  await userEvent.press(await screen.findByLabelText('Stay signed in'));

  expect(getUserId()).toBe(user.id);
});

it('signs out when the warning is confirmed', async () => {
  await pressSignOut({ hasUnsentReport: true });

  await userEvent.press(await screen.findByLabelText('Sign out anyway'));

  await waitFor(() => expect(getUserId()).toBeNull());
});
