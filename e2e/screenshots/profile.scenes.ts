import { expect, t } from '../support';
import {
  openProfileRow,
  openTab,
  pressDialogButton,
  scrollScreen,
  sceneWithoutMap as scene,
} from '../support/community';
import { LONGEST_NAME } from '../support/detail';

scene('profile filled', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await openTab(page, 'Profile');
  await capture(phone, 'profile-filled');

  await scrollScreen(page, 700);
  await capture(phone, 'profile-filled-middle');

  await page.getByRole('button', { name: t('community:badges.ten_helps.name') }).click();
  await capture(phone, 'profile-badge');

  await pressDialogButton(page, t('actions.close'));
  await scrollScreen(page, 10_000);
  await capture(phone, 'profile-filled-end');
});

scene('profile of a moderator with the longest name', async ({ api, openPhone, capture }) => {
  const names = { first_name: LONGEST_NAME, last_name: LONGEST_NAME };
  const phone = await openPhone(await api.createUser({ ...names, role: 'moderator' }));
  await openTab(phone.page, 'Profile');
  await capture(phone, 'profile-moderator');
});

scene('profile loading, error and offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('mateo@example.com'), {
    prepare: (newPhone) => newPhone.stallRequests(/^\/(me|leaderboard)$/),
  });
  const { page } = phone;
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await openTab(page, 'Profile');
  await capture(phone, 'profile-loading');

  await phone.failRequests(/^\/(me|leaderboard)$/);
  await phone.launchApp();
  await openTab(page, 'Profile');
  await expect(retryButton).toBeVisible();
  await capture(phone, 'profile-error');

  await phone.restoreRequests();
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await phone.setDevice({ isOnline: false });
  await capture(phone, 'profile-offline');
});

scene('edit name', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  const firstNameField = page.getByRole('textbox', {
    name: t('auth:fields.firstName'),
    exact: true,
  });
  const saveButton = page.getByRole('button', { name: t('actions.save') });
  await openProfileRow(page, t('community:editName.title'));
  await capture(phone, 'edit-name-filled');

  await firstNameField.fill('');
  await saveButton.click();
  await capture(phone, 'edit-name-invalid');

  await phone.setDevice({ isOnline: false });
  await firstNameField.fill('كاميلا 🐾');
  await saveButton.click();
  await expect(page.getByText(t('errors:no_connection'))).toBeVisible();
  await capture(phone, 'edit-name-offline');
});
