import { expect, t } from '../support';
import { openProfileRow, openTab, sceneWithoutMap as scene } from '../support/community';
import { LONGEST_NAME, MIXED_SCRIPT_TEXT } from '../support/detail';

scene('report abuse', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  const submitButton = page.getByRole('button', { name: t('safety:flag.submit') });
  await openTab(page, 'Leaderboard');
  await page.getByRole('button', { name: 'Mateo' }).click();
  await page.getByRole('button', { name: t('report:safety.reportUser') }).click();
  await expect(submitButton).toBeVisible();
  await capture(phone, 'report-abuse-empty');

  await submitButton.click();
  await capture(phone, 'report-abuse-invalid');

  await page.getByRole('radio', { name: t('safety:reasons.harassment.name') }).click();
  await page.getByRole('textbox', { name: t('safety:flag.comment') }).fill(MIXED_SCRIPT_TEXT);
  await phone.setDevice({ isOnline: false });
  await submitButton.click();
  await expect(page.getByText(t('errors:no_connection'))).toBeVisible();
  await capture(phone, 'report-abuse-offline');
});

scene('blocked users filled and offline', async ({ api, openPhone, capture }) => {
  const user = await api.createUser();
  for (const firstName of ['عبد الرحمن 🐾', LONGEST_NAME, 'Bruno']) {
    const { id } = await api.createUser({ first_name: firstName });
    await user.request('post', '/blocks', { blocked_id: id });
  }
  const phone = await openPhone(user);
  const { page } = phone;
  await openProfileRow(page, t('safety:blocks.title'));
  await capture(phone, 'blocked-users-filled');

  await phone.setDevice({ isOnline: false });
  await capture(phone, 'blocked-users-offline');

  await page
    .getByRole('button', { name: t('safety:blocks.unblockUser', { name: 'Bruno' }) })
    .click();
  await capture(phone, 'blocked-users-confirm');
});

scene('blocked users loading, error and empty', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await phone.stallRequests('/blocks');
  await openProfileRow(page, t('safety:blocks.title'));
  await capture(phone, 'blocked-users-loading');

  await phone.failRequests('/blocks');
  await page.getByRole('button', { name: t('actions.back'), exact: true }).click();
  await openProfileRow(page, t('safety:blocks.title'));
  await expect(retryButton).toBeVisible();
  await capture(phone, 'blocked-users-error');

  await phone.restoreRequests();
  await retryButton.click();
  await capture(phone, 'blocked-users-empty');
});
