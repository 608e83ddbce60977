import { expect, scene, t } from '../support';

scene('onboarding', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    locationPermission: 'blocked',
    preferences: { onboardingStep: 'location', alertsOn: false },
  });
  const { page } = phone;
  const allowButton = page.getByRole('button', { name: t('onboarding:location.allow') });
  const searchField = page.getByRole('textbox', { name: t('onboarding:city.search') });
  await expect(allowButton).toBeVisible();
  await capture(phone, 'onboarding-location');

  await allowButton.click();
  await expect(searchField).toBeVisible();
  await capture(phone, 'city-picker-prompt');

  await phone.stallRequests('/cities');
  await searchField.fill('Mo');
  await capture(phone, 'city-picker-loading');

  await phone.failRequests('/cities');
  await searchField.fill('Mon');
  await expect(page.getByText(t('state.errorTitle'))).toBeVisible();
  await capture(phone, 'city-picker-error');

  await phone.restoreRequests();
  await searchField.fill('Qqqq');
  await expect(page.getByText(t('onboarding:city.emptyTitle'))).toBeVisible();
  await capture(phone, 'city-picker-empty');

  await searchField.fill('Monte');
  const cityButton = page.getByRole('button', { name: 'Montevideo, UY' });
  await expect(cityButton).toBeVisible();
  await capture(phone, 'city-picker-filled');

  await cityButton.click();
  await expect(page.getByText(t('onboarding:notifications.privacy'))).toBeVisible();
  await capture(phone, 'onboarding-notifications');
});
