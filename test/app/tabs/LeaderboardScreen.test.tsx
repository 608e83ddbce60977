import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createLeaderboardRow, FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { LeaderboardScreen } from '../../../app/tabs/LeaderboardScreen';

let api, adapters, stop, user, rows, ownRow;

const createRows = (length) =>
  Array.from({ length }, (_, index) => createLeaderboardRow(index + 1));
const setFontScale = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(async () => {
  setFontScale(1);
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  user = await services.signInAs();
  rows = createRows(5);
  ownRow = null;
  api.handle('get', '/leaderboard', () => ({ items: rows, next_cursor: null, me: ownRow }));
});

afterEach(() => stop());

const renderLeaderboard = () => renderScreen(LeaderboardScreen, { adapters, name: 'Tabs' });
const createOwnRow = (rank) =>
  createLeaderboardRow(rank, { user_id: user.id, display_name: 'Camila S.' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it.each([1, 2])('shows each entry once at font scale %d', async (fontScale) => {
  setFontScale(fontScale);
  await renderLeaderboard();

  expect(await screen.findAllByRole('button', { name: /^Rank \d/ })).toHaveLength(5);
});

it('speaks the rank, name, points and badges of an entry', async () => {
  rows = [
    createLeaderboardRow(1, { display_name: 'Lucía F.', badges: ['first_report', 'ten_helps'] }),
  ];
  await renderLeaderboard();

  expect(
    await screen.findByLabelText('Rank 1, Lucía F., 5 points, First report, 10 helps'),
  ).toBeOnTheScreen();
});

it('loads the overall ranking', async () => {
  await renderLeaderboard();
  await screen.findByText('Helper1 H.');
  rows = [createLeaderboardRow(1, { display_name: 'Veteran V.' })];

  await userEvent.press(screen.getByRole('radio', { name: 'Overall' }));

  expect(await screen.findByText('Veteran V.')).toBeOnTheScreen();
  expect(api.getRequests('get', '/leaderboard').at(-1).query.period).toBe('all');
});

it('shows the own row when it is outside the top 50', async () => {
  rows = createRows(50);
  ownRow = createOwnRow(321);
  await renderLeaderboard();

  expect(await screen.findByLabelText('Rank 321, Camila S. (you), 5 points')).toBeOnTheScreen();
});

it('does not repeat an own row that is inside the top 50', async () => {
  ownRow = createOwnRow(6);
  rows.push(ownRow);
  await renderLeaderboard();

  expect(await screen.findAllByText('Camila S. (you)')).toHaveLength(1);
});

it('offers no action on the own row', async () => {
  ownRow = createOwnRow(321);
  await renderLeaderboard();
  await screen.findByText('Camila S. (you)');

  expect(screen.queryByRole('button', { name: /\(you\)/ })).toBeNull();
});

it('tells a user without points how to be listed', async () => {
  await renderLeaderboard();

  expect(await screen.findByText(/You are not on this list yet/)).toBeOnTheScreen();
});

it('opens Report user from a row', async () => {
  const { navigationActions } = await renderLeaderboard();

  await pressButton(/^Rank 4/);
  await pressButton('Report user');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      {
        payload: { name: 'ReportAbuse', params: { targetType: 'user', targetId: rows[3].user_id } },
      },
    ]),
  );
});

it('blocks a user from the podium', async () => {
  api.handle('post', '/blocks', ({ body }) => body);
  await renderLeaderboard();

  await pressButton(/^Rank 1/);
  await pressButton('Block user');
  await pressButton('Block');

  expect(await screen.findByText('You blocked Helper1.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/blocks')[0].body).toEqual({ blocked_id: rows[0].user_id });
});

it('shows the empty state when nobody has points', async () => {
  rows = [];
  await renderLeaderboard();

  expect(await screen.findByText('No points yet this month')).toBeOnTheScreen();
});

it('loads the ranking on Retry after a failure', async () => {
  api.failNext('get', '/leaderboard', new FakeProblem(500, 'internal_error'));
  await renderLeaderboard();

  await pressButton('Retry');

  expect(await screen.findByText('Helper1 H.')).toBeOnTheScreen();
});

it('keeps the list virtualized at 1,000 rows', async () => {
  rows = createRows(1000);
  await renderLeaderboard();

  expect((await screen.findAllByText(/^Helper\d+ H\./)).length).toBeLessThan(30);
});
