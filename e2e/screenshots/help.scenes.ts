import { DEMO_POSITION, expect, t } from '../support';
import {
  openTab,
  scrollScreen,
  stubResponse,
  sceneWithoutMap as scene,
} from '../support/community';
import { MIXED_SCRIPT_TEXT } from '../support/detail';

scene('help filled and offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  const { page } = phone;
  await openTab(page, 'Help');
  await capture(phone, 'help-filled');

  await phone.setDevice({ isOnline: false });
  await capture(phone, 'help-offline');

  await page.getByRole('radio', { name: t('places:filter.shelter') }).click();
  await scrollScreen(page, 10_000);
  await capture(phone, 'help-shelters-end');
});

scene('help with long text, around a chosen city', async ({ api, openPhone, capture }) => {
  const place = { ...DEMO_POSITION, kind: 'vet', phone: '+59824000000', distance_meters: 0 };
  const items = [
    {
      ...place,
      id: 'long',
      name: 'Hospital de la Facultad de Veterinaria de la Universidad de la República',
      address: 'Avenida General Rivera 1234 bis, esquina Bulevar General Artigas',
      opening_hours: 'Mo,We,Fr 09:00-12:00,15:00-19:00; Sa 10:00-13:00; Su,PH off',
    },
    { ...place, id: 'rtl', name: MIXED_SCRIPT_TEXT, address: null, opening_hours: '24/7' },
  ];
  const phone = await openPhone(await api.createUser(), {
    locationPermission: 'denied',
    preferences: { city: { name: 'Montevideo', lat: -34.9, lng: -56.19 } },
    prepare: (newPhone) => stubResponse(newPhone, '/places', { items, next_cursor: null }),
  });
  await openTab(phone.page, 'Help');
  await capture(phone, 'help-city');
});

scene('help without a location', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { locationPermission: 'denied' });
  await openTab(phone.page, 'Help');
  await capture(phone, 'help-no-location');
});

scene('help loading, error and empty', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), {
    position: { lat: 41.01, lng: 28.98 },
    prepare: (newPhone) => newPhone.stallRequests('/places'),
  });
  const { page } = phone;
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await openTab(page, 'Help');
  await capture(phone, 'help-loading');

  await phone.failRequests('/places');
  await phone.launchApp();
  await openTab(page, 'Help');
  await expect(retryButton).toBeVisible();
  await capture(phone, 'help-error');

  await phone.restoreRequests();
  await retryButton.click();
  await capture(phone, 'help-empty');
});
