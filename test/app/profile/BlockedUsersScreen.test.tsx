import { screen, userEvent } from '@testing-library/react-native';
import { createList } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { BlockedUsersScreen } from '../../../app/profile/BlockedUsersScreen';

let api, adapters, stop, blocks;

const createBlock = (name) => ({
  blocked_id: name,
  first_name: name,
  created_at: '2027-01-09T12:00:00.000Z',
});

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
  blocks = [createBlock('Bruno')];
  api.handle('get', '/blocks', () => createList(blocks));
  api.handle('delete', '/blocks/{blocked_id}', ({ params }) => {
    blocks = blocks.filter((block) => block.blocked_id !== params.blocked_id);
  });
});

afterEach(() => stop());

const renderBlockedUsers = () =>
  renderScreen(BlockedUsersScreen, { adapters, name: 'BlockedUsers' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function unblockBruno() {
  await pressButton('Unblock Bruno');
  // The dialog is rendered after the list.
  await userEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));
}

it('removes an unblocked user from the list', async () => {
  await renderBlockedUsers();

  await unblockBruno();

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('keeps the block when the confirmation is cancelled', async () => {
  await renderBlockedUsers();

  await pressButton('Unblock Bruno');
  await pressButton('Cancel');

  expect(api.getRequests('delete', '/blocks/{blocked_id}')).toEqual([]);
});

it('keeps the row and shows the error when unblocking fails', async () => {
  api.failNext('delete', '/blocks/{blocked_id}', 'no_response');
  await renderBlockedUsers();

  await unblockBruno();

  expect(await screen.findByText(/We could not reach Pawflare/)).toBeOnTheScreen();
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
});

it('keeps the list virtualized at 1,000 rows', async () => {
  blocks = Array.from({ length: 1000 }, (_, index) => createBlock(`User${index}`));
  await renderBlockedUsers();

  expect((await screen.findAllByText(/^User\d+/)).length).toBeLessThan(30);
});
