import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { ReportAbuseScreen } from '../../../app/moderation/ReportAbuseScreen';

let api, stop, navigationActions;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, stop } = services);
  await services.signInAs();
  api.handle('post', '/flags', () => ({ id: 'case-1', due_at: '2027-01-10T12:00:00.000Z' }));
  ({ navigationActions } = await renderScreen(ReportAbuseScreen, {
    adapters: services.adapters,
    name: 'ReportAbuse',
    params: { targetType: 'note', targetId: 'note-1' },
  }));
});

afterEach(() => stop());

async function submitFlag({ reason, comment = '' }) {
  if (reason) await userEvent.press(screen.getByRole('radio', { name: reason }));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), comment);
  await userEvent.press(screen.getByRole('button', { name: 'Send to moderators' }));
}

const listSentFlags = () => api.getRequests('post', '/flags').map(({ body }) => body);

it('sends the reason and the comment, then goes back', async () => {
  await submitFlag({ reason: 'Scam', comment: ' Asks for a deposit ' });

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
  expect(listSentFlags()).toEqual([
    { target_type: 'note', target_id: 'note-1', reason: 'scam', comment: 'Asks for a deposit' },
  ]);
});

it('promises no new review for a flag that was already reviewed', async () => {
  api.handle('post', '/flags', () => ({ id: 'case-1', is_reviewed: true }));

  await submitFlag({ reason: 'Spam' });

  expect(await screen.findByText(/a moderator has reviewed it/)).toBeOnTheScreen();
});

it('omits a blank comment', async () => {
  await submitFlag({ reason: 'False report', comment: '  ' });

  await waitFor(() =>
    expect(listSentFlags()).toEqual([
      { target_type: 'note', target_id: 'note-1', reason: 'false_report' },
    ]),
  );
});

it('requires a reason', async () => {
  await submitFlag({});

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(listSentFlags()).toEqual([]);
});

it('refuses a comment of 301 characters', async () => {
  await submitFlag({ reason: 'Spam', comment: 'a'.repeat(301) });

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
});

it('keeps the input when the server refuses the flag', async () => {
  api.failNext('post', '/flags', new FakeProblem(404, 'not_found'));

  await submitFlag({ reason: 'Spam', comment: 'Third time today' });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Third time today')).toBeOnTheScreen();
});
