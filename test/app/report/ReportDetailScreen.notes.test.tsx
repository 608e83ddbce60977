import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createList, createReport, FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import {
  createNote,
  emitItemChange,
  findButton,
  pressButton,
} from '../../../dev/testing/detail-support';
import { renderScreen } from '../../../dev/testing/render';
import { ReportDetailScreen } from '../../../app/report/ReportDetailScreen';

const NOTES_PATH = '/reports/{id}/notes';

let api, adapters, stop, user, report, notes;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  user = await services.signInAs();
  report = createReport();
  notes = [];
  api.state.reports.push(report);
  api.handle('get', NOTES_PATH, () => createList(notes));
  api.handle('post', NOTES_PATH, ({ body }) => {
    notes.unshift(createNote({ author: user, body: body.body }));
    return notes[0];
  });
});

afterEach(() => stop());

function renderDetail() {
  const params = { reportId: report.id };
  return renderScreen(ReportDetailScreen, { adapters, name: 'ReportDetail', params });
}

async function typeNote(text) {
  fireEvent.changeText(await screen.findByLabelText('Add note'), text);
}

it('moves a sent note from the field to the feed', async () => {
  await renderDetail();
  await typeNote('  Left some water  ');

  await pressButton('Send note');

  expect(await screen.findByText('Left some water')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add note')).toHaveDisplayValue('');
});

it('keeps the text when sending fails', async () => {
  api.failNext('post', NOTES_PATH, 'no_response');
  await renderDetail();
  await typeNote('Left some water');

  await pressButton('Send note');

  await screen.findByText(/We could not reach Pawflare/);
  expect(screen.getByLabelText('Add note')).toHaveDisplayValue('Left some water');
});

it('repeats the client_uuid after a lost response', async () => {
  api.failNext('post', NOTES_PATH, 'lost_response');
  await renderDetail();
  await typeNote('Left some water');
  await pressButton('Send note');
  await screen.findByText(/We could not reach Pawflare/);

  await pressButton('Send note');

  await waitFor(() => expect(api.getRequests('post', NOTES_PATH)).toHaveLength(2));
  const [first, second] = api.getRequests('post', NOTES_PATH);
  expect(second.body).toEqual(first.body);
});

it.each([
  ['300 emoji', '🐈'.repeat(300), false],
  ['301 characters', 'a'.repeat(301), true],
  ['only whitespace', '  \n', true],
])('sets the send button for %s', async (_description, text, disabled) => {
  await renderDetail();

  await typeNote(text);

  expect(screen.getByRole('button', { name: 'Send note', disabled })).toBeOnTheScreen();
});

it('asks before leaving with an unsent note', async () => {
  const { navigationRef } = await renderDetail();
  await typeNote('Left some water');

  act(() =>
    navigationRef.reset({ routes: [{ name: 'ReportDetail', params: { reportId: 'other' } }] }),
  );

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

it('announces a note that arrives live', async () => {
  await renderDetail();
  await screen.findByText(/No updates yet/);

  notes.unshift(createNote());
  await emitItemChange(api, 'report');

  await screen.findByText('Bringing a carrier');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'New note from Bruno: Bringing a carrier',
    { queue: true },
  );
});

it('loads the next page on request', async () => {
  const firstPage = { items: [createNote({ body: 'Newer' })], next_cursor: 'second' };
  const secondPage = createList([createNote({ body: 'Older' })]);
  api.handle('get', NOTES_PATH, ({ query }) =>
    query.cursor === 'second' ? secondPage : firstPage,
  );
  await renderDetail();

  await pressButton('Show earlier updates');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it('does not show a failed load as an empty feed', async () => {
  api.handle('get', NOTES_PATH, () => {
    throw new FakeProblem(500, 'internal_error');
  });

  await renderDetail();

  await findButton('Retry');
  expect(screen.queryByText(/No updates yet/)).toBeNull();
});

it('lets a follower mute the report', async () => {
  report.is_following = true;
  api.handle('put', '/reports/{id}/mute', () => void (report.is_muted = true));
  await renderDetail();

  await pressButton('Mute');

  expect(await findButton('Unmute')).toBeOnTheScreen();
});

it("has a menu only on other users' notes", async () => {
  notes = [createNote({ author: user, body: 'My own note' }), createNote()];

  await renderDetail();

  await screen.findByText('My own note');
  expect(screen.getAllByRole('button', { name: /Options for the note/ })).toHaveLength(1);
});
