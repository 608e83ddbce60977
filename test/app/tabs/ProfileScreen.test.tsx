import { act, screen, userEvent } from '@testing-library/react-native';
import { getPreferences } from '@/stores/preferences.store';
import { getUserId } from '@/stores/session.store';
import { createLeaderboardRow, createUser } from '../../../dev/fake-api';
import { submitReport } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { ProfileScreen } from '../../../app/tabs/ProfileScreen';

const BADGE_PROGRESS = [
  { code: 'first_report', count: 1, required_count: 1, earned_at: '2027-01-09T12:00:00.000Z' },
  { code: 'ten_helps', count: 7, required_count: 10, earned_at: null },
];

let api, adapters, stop, signInAs;

beforeEach(async () => {
  ({ api, adapters, stop, signInAs } = await startTestServices());
  api.handle('get', '/leaderboard', () => ({
    items: [],
    next_cursor: null,
    me: createLeaderboardRow(5),
  }));
  api.handle('get', '/flags', () => ({ items: [], next_cursor: null, open_count: 3 }));
});

afterEach(() => stop());

async function renderProfile(userFields = {}) {
  await signInAs(createUser({ badge_progress: BADGE_PROGRESS, ...userFields }));
  return renderScreen(ProfileScreen, { adapters, name: 'Tabs' });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('shows the totals', async () => {
  await renderProfile({ points: 186, help_count: 7, report_count: 9 });

  expect(await screen.findByText('186')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(screen.getByText('9')).toBeOnTheScreen();
});

it("shows this month's rank", async () => {
  await renderProfile();

  expect(await screen.findByText('#5 this month')).toBeOnTheScreen();
});

it('explains a badge on tap', async () => {
  await renderProfile();

  await pressButton('10 helps, 7 of 10');

  expect(screen.getByText(/^Help 10 animals/)).toBeOnTheScreen();
});

it('gives the date of an earned badge', async () => {
  await renderProfile();

  await pressButton('First report, Earned');

  expect(screen.getByText(/^Earned on .*January/)).toBeOnTheScreen();
});

it.each([
  ['My reports and notices', 'MyReports'],
  ['Post a lost-pet notice', 'NewLostPet'],
  ['Moderation, 3 open', 'Moderation'],
  ['Alert preferences', 'AlertPreferences'],
  ['Blocked users', 'BlockedUsers'],
  ['Edit name', 'EditName'],
  ['Change password', 'ChangePassword'],
  [/^About/, 'About'],
  ['Delete account', 'DeleteAccount'],
])('navigates from the row %s to %s', async (rowName, routeName) => {
  const { navigationActions } = await renderProfile({ role: 'moderator' });

  await pressButton(rowName);

  expect(navigationActions).toMatchObject([{ payload: { name: routeName } }]);
});

it('counts the reports that wait to be sent', async () => {
  api.isReachable = false;
  await renderProfile();

  await act(() => submitReport(adapters));

  expect(
    screen.getByRole('button', { name: 'My reports and notices, 1 pending sync' }),
  ).toBeOnTheScreen();
});

it('has no Moderation row for an ordinary user', async () => {
  await renderProfile();
  await screen.findByText('#5 this month');

  expect(screen.queryByRole('button', { name: /Moderation/ })).toBeNull();
});

it('turns alerts on', async () => {
  await renderProfile();

  await userEvent.press(screen.getByRole('switch', { name: /^Alerts within/, checked: false }));

  await screen.findByRole('switch', { checked: true });
  expect(getPreferences().alertsOn).toBe(true);
});

it('signs out while the account cannot be loaded', async () => {
  api.isReachable = false;
  await renderProfile();
  await screen.findByText(/You are offline/);

  await pressButton('Sign out');

  expect(getUserId()).toBeNull();
});
