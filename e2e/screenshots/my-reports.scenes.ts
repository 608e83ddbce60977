import { expect, scene, t } from '../support';
import { getButton } from '../support/compose';
import { openMyReports, queueReport } from '../support/outbox';

scene('my reports filled', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  await openMyReports(phone.page);
  await capture(phone, 'my-reports-filled');

  await phone.page.getByRole('radio', { name: t('outbox:lists.lost_pet.tab') }).click();
  await capture(phone, 'my-notices-filled');
});

scene('my reports loading, error and empty', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    prepare: (newPhone) => newPhone.stallRequests('/me/reports'),
  });
  const { page } = phone;
  await openMyReports(page);
  await capture(phone, 'my-reports-loading');

  await phone.failRequests('/me/reports');
  await phone.launchApp();
  await openMyReports(page);
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await capture(phone, 'my-reports-error');

  await phone.restoreRequests();
  await getButton(page, t('actions.retry')).click();
  await expect(page.getByText(t('outbox:lists.report.emptyTitle'))).toBeVisible();
  await capture(phone, 'my-reports-empty');

  await page.getByRole('radio', { name: t('outbox:lists.lost_pet.tab') }).click();
  await capture(phone, 'my-notices-empty');
});

scene('my reports with an unsent emergency', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await openMyReports(page);
  await expect(page.getByRole('button', { name: /Young cat/ })).toBeVisible();
  await getButton(page, t('actions.back')).click();
  await phone.setDevice({ isOnline: false });
  await queueReport(page, { isEmergency: true, photoCount: 2 });
  await openMyReports(page);
  await capture(phone, 'my-reports-offline');
  await page.getByRole('button', { name: t('outbox:actions.discard') }).scrollIntoViewIfNeeded();
  await capture(phone, 'my-reports-offline-actions');

  await getButton(page, t('actions.back')).click();
  await getButton(page, t('actions.signOut')).click();
  await capture(phone, 'sign-out-warning');
});

scene('my reports uploading and refused', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await phone.setDevice({ isOnline: false });
  await queueReport(page, {
    need: 'food_water',
    description: 'Three thin cats behind the market',
    photoCount: 2,
  });
  await openMyReports(page);

  let uploadCount = 0;
  await phone.stallRequests('/media');
  await phone.interceptRequests('/media', (route) =>
    ++uploadCount === 1 ? route.continue() : route.fallback(),
  );
  await phone.setDevice({ isOnline: true });
  await expect(page.getByText(t('outbox:status.uploading', { number: 2, total: 2 }))).toBeVisible();
  await capture(phone, 'my-reports-uploading');

  await phone.failRequests('/media', 415, 'unsupported_media_type');
  await phone.launchApp();
  await openMyReports(page);
  await expect(page.getByText(t('outbox:status.refused'), { exact: true })).toBeVisible();
  await capture(phone, 'my-reports-refused');
});
