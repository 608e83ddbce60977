import { screen, userEvent } from '@testing-library/react-native';
import { runBackgroundSync } from '@/services/background-sync';
import { createNotification } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { InboxScreen } from '../../../app/profile/InboxScreen';

let api, adapters, stop;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
  api.state.notifications = [
    createNotification({ title: 'First', subject_id: 'report-1' }),
    createNotification({ title: 'Second' }),
  ];
});

afterEach(async () => {
  await stop();
});

const renderInbox = () => renderScreen(InboxScreen, { adapters, name: 'Inbox' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('opens the subject of a tapped notification', async () => {
  const { navigationActions } = await renderInbox();

  await pressButton(/First/);

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReportDetail', params: { reportId: 'report-1' } } },
  ]);
});

it('marks only the tapped notification as read', async () => {
  await renderInbox();

  await pressButton(/First/);

  expect(await screen.findByRole('button', { name: /^First/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread, Second/ })).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  await renderInbox();

  await pressButton('Mark all as read');

  expect(await screen.findAllByRole('button', { name: /^(First|Second)/ })).toHaveLength(2);
});

it('shows the error when marking fails', async () => {
  api.failNext('post', '/notifications/read', 'no_response');
  await renderInbox();

  await pressButton('Mark all as read');

  expect(await screen.findByText(/We could not reach Pawflare/)).toBeOnTheScreen();
});

it('keeps the background task from showing the listed notifications', async () => {
  await renderInbox();
  await screen.findByText('First');

  await runBackgroundSync(adapters);

  expect(adapters.device.getState().notifications).toEqual([]);
});
