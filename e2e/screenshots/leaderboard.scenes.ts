import { expect, t } from '../support';
import {
  openTab,
  pressDialogButton,
  scrollScreen,
  stubResponse,
  sceneWithoutMap as scene,
} from '../support/community';
import { LONGEST_NAME } from '../support/detail';

scene('leaderboard filled and offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await openTab(page, 'Leaderboard');
  await capture(phone, 'leaderboard-filled');

  await page.getByRole('button', { name: 'Mateo' }).click();
  await capture(phone, 'leaderboard-actions');

  await pressDialogButton(page, t('actions.cancel'));
  await scrollScreen(page, 10_000);
  await capture(phone, 'leaderboard-filled-end');

  await phone.setDevice({ isOnline: false });
  await scrollScreen(page, -10_000);
  await capture(phone, 'leaderboard-offline');
});

scene('leaderboard with long names and a distant own rank', async ({ api, openPhone, capture }) => {
  const user = await api.createUser();
  const names = ['عبد الرحمن ب.', `${LONGEST_NAME} W.`, '🐕‍🦺 Rex 🐾.'];
  const items = Array.from({ length: 50 }, (_, index) => ({
    user_id: `user-${index}`,
    rank: index + 1,
    display_name: names[index % names.length],
    points: 128_450 - index * 2000,
    badges: ['first_report', 'ten_helps', 'five_emergencies'],
  }));
  const me = { user_id: user.id, rank: 12_345, display_name: 'Ana S.', points: 1, badges: [] };
  const phone = await openPhone(user);
  await stubResponse(phone, '/leaderboard', { items, me, next_cursor: null });
  await openTab(phone.page, 'Leaderboard');
  await capture(phone, 'leaderboard-long-names');

  await scrollScreen(phone.page, 450);
  await capture(phone, 'leaderboard-long-names-rows');
});

scene('leaderboard loading, error, empty and one entry', async ({ api, openPhone, capture }) => {
  await api.resetData();
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await phone.stallRequests('/leaderboard');
  await openTab(page, 'Leaderboard');
  await capture(phone, 'leaderboard-loading');

  await phone.failRequests('/leaderboard');
  await page.getByRole('radio', { name: t('community:leaderboard.all') }).click();
  await expect(retryButton).toBeVisible();
  await capture(phone, 'leaderboard-error');

  await phone.restoreRequests();
  await retryButton.click();
  await capture(phone, 'leaderboard-empty');

  await (await api.createUser({ first_name: 'Bruno' })).createReport();
  await page.getByRole('radio', { name: t('community:leaderboard.month') }).click();
  await capture(phone, 'leaderboard-one-entry');
});
