import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/stores/session.store';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { EditNameScreen } from '../../../app/profile/EditNameScreen';

let api, stop, navigationActions;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, stop } = services);
  await services.signInAs();
  ({ navigationActions } = await renderScreen(EditNameScreen, {
    adapters: services.adapters,
    name: 'EditName',
  }));
});

afterEach(() => stop());

async function saveFirstName(firstName) {
  fireEvent.changeText(screen.getByLabelText('First name'), firstName);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('stores the trimmed name in the session and goes back', async () => {
  await saveFirstName('  Cami 🐾 ');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
  expect(useSessionStore.getState().user).toMatchObject({
    first_name: 'Cami 🐾',
    last_name: 'Silva',
  });
});

it.each([
  [' ', "This can't be empty."],
  ['cami@example.com', "A name can't contain @."],
  ['a'.repeat(51), 'Use at most 50 characters.'],
])('does not send the first name "%s"', async (firstName, expectedMessage) => {
  await saveFirstName(firstName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')).toEqual([]);
});

it('keeps the input when saving fails', async () => {
  api.failNext('patch', '/me', 'no_response');

  await saveFirstName('Cami');

  expect(await screen.findByText(/We could not reach Pawflare/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cami')).toBeOnTheScreen();
});
