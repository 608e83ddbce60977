import { expect, scene, t } from '../support';
import { openAlertPreferences, openInbox } from '../support/outbox';

scene('inbox filled and offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  await openInbox(phone.page);
  await expect(
    phone.page.getByRole('button', { name: t('notifications:inbox.markAllRead') }),
  ).toBeVisible();
  await capture(phone, 'inbox-filled');

  await phone.setDevice({ isOnline: false });
  await capture(phone, 'inbox-offline');
});

scene('inbox loading, error and empty', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    prepare: (newPhone) => newPhone.stallRequests('/notifications'),
  });
  await openInbox(phone.page);
  await capture(phone, 'inbox-loading');

  await phone.failRequests('/notifications');
  await phone.launchApp();
  await openInbox(phone.page);
  const retryButton = phone.page.getByRole('button', { name: t('actions.retry') });
  await expect(retryButton).toBeVisible();
  await capture(phone, 'inbox-error');

  await phone.restoreRequests();
  await retryButton.click();
  await expect(phone.page.getByText(t('notifications:inbox.emptyTitle'))).toBeVisible();
  await capture(phone, 'inbox-empty');
});

scene('alert preferences', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    preferences: { alertRadiusMeters: 3000, alertNeedTypes: ['health', 'adoption'] },
  });
  await openAlertPreferences(phone.page);
  await capture(phone, 'alerts-on');

  await phone.setDevice({ isOnline: false });
  await phone.page.getByRole('switch', { name: t('notifications:alerts.toggle') }).click();
  await expect(phone.page.getByText(t('notifications:alerts.unsyncedTitle'))).toBeVisible();
  await capture(phone, 'alerts-off-offline');
});

scene('alert preferences without permissions', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    locationPermission: 'blocked',
    notificationPermission: 'blocked',
    preferences: { city: { name: 'Montevideo', lat: -34.9, lng: -56.19 } },
  });
  await openAlertPreferences(phone.page);
  await capture(phone, 'alerts-no-permissions');

  const alertsSwitch = phone.page.getByRole('switch', { name: t('notifications:alerts.toggle') });
  await alertsSwitch.click();
  await alertsSwitch.click();
  await expect(phone.page.getByText(t('notifications:alerts.permissionRefused'))).toBeVisible();
  await capture(phone, 'alerts-permission-refused');
});
