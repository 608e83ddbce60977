import { fireEvent, screen } from '@testing-library/react-native';

import { getUserId } from '@/stores/session.store';

import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { DeleteAccountScreen } from '../../../app/profile/DeleteAccountScreen';

let services, user;

beforeEach(async () => {
  services = await startTestServices();
  user = await services.signInAs();
  await renderScreen(DeleteAccountScreen, { adapters: services.adapters, name: 'DeleteAccount' });
});
afterEach(async () => {
  await services.stop();
});

const typeConfirmation = (text) =>
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

it.each(['', 'delete', 'DELET'])('disables deletion for the confirmation "%s"', (text) => {
  typeConfirmation(text);

  expect(getDeleteButton()).toBeDisabled();
});

it('keeps the session when the deletion fails', async () => {
  services.api.isReachable = false;
  typeConfirmation('DELETE');

  fireEvent.press(getDeleteButton());

  expect(await screen.findByText(/could not reach Pawflare/)).toBeOnTheScreen();
  expect(getUserId()).toBe(user.id);
});
