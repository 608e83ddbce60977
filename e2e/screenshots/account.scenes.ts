import { expect, scene, t } from '../support';

scene('change password and delete account', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await page.getByRole('tab', { name: t('tabs.Profile') }).click();

  await page.getByRole('button', { name: t('account:password.title') }).click();
  await page.getByRole('textbox', { name: t('auth:fields.currentPassword') }).fill('incorrect');
  await page.getByRole('textbox', { name: t('auth:fields.newPassword') }).fill('a long password');
  await page.getByRole('button', { name: t('account:password.submit') }).click();
  await expect(page.getByText(t('errors:wrong_password'))).toBeVisible();
  await capture(phone, 'change-password-error');

  await page.getByRole('button', { name: t('actions.back') }).click();
  await page.getByRole('button', { name: t('account:delete.title') }).click();
  await capture(phone, 'delete-account-empty');

  await page.getByRole('textbox').fill('DELETE');
  await phone.setDevice({ isOnline: false });
  await page.getByRole('button', { name: t('account:delete.submit') }).click();
  await expect(page.getByRole('alert').getByText(t('errors:no_connection'))).toBeVisible();
  await capture(phone, 'delete-account-offline');
});

scene('suspended', async ({ api, openPhone, capture }) => {
  const user = await api.createUser();
  await api.suspendUser(user);
  const phone = await openPhone(user);
  await expect(phone.page.getByText(t('account:support.title'))).toBeVisible();
  await capture(phone, 'suspended-filled');
});
