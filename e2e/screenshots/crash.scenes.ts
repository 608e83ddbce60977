import { expect, t } from '../support';
import { openTab, sceneWithoutMap as scene, stubResponse } from '../support/community';

scene('crash and restart', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  // `items: null` throws while the leaderboard renders.
  await stubResponse(phone, '/leaderboard', { items: null, me: null, next_cursor: null });
  await openTab(page, 'Leaderboard');
  await expect(page.getByRole('heading', { name: t('crash.title') })).toBeVisible();
  await capture(phone, 'crash');

  await page.getByRole('button', { name: t('crash.restart') }).click();
  await expect(page.getByRole('tab', { name: t('tabs.Map') })).toBeVisible();
});
