import { DEMO_POSITION, expect, offsetCoordinate, scene, t, type Phone } from '../support';
import { createClusteredLostPets } from '../support/clusters';

const VOLUNTEER_EMAIL = 'mateo@example.com';
const MAP_PATHS = /^\/(reports|lostpets|map\/items|reports\/stream)$/;

const getButton = ({ page }: Phone, name: string) => page.getByRole('button', { name });
const getExpandButton = (phone: Phone) => getButton(phone, t('map:sheet.expand'));

scene('map filled', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn(VOLUNTEER_EMAIL));
  await expect(getExpandButton(phone)).toBeVisible();
  await capture(phone, 'map-filled');

  await getExpandButton(phone).click();
  await capture(phone, 'map-list');
});

scene('map offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn(VOLUNTEER_EMAIL));
  await expect(getExpandButton(phone)).toBeVisible();
  await phone.setDevice({ isOnline: false });
  await phone.launchApp();
  await expect(phone.page.getByText(t('state.offlineBannerTitle'))).toBeAttached();
  await capture(phone, 'map-offline');
});

scene('map empty', async ({ api, openPhone, capture }) => {
  await api.resetData();
  const phone = await openPhone(await api.createUser());
  await expect(phone.page.getByText(t('map:empty.reports'))).toBeVisible();
  await capture(phone, 'map-empty');
});

scene('map loading and error', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn(VOLUNTEER_EMAIL), {
    prepare: (newPhone) => newPhone.stallRequests(MAP_PATHS),
  });
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture(phone, 'map-loading');

  await phone.failRequests(MAP_PATHS);
  await phone.launchApp();
  await expect(getButton(phone, t('actions.retry'))).toBeVisible();
  await capture(phone, 'map-error');
});

scene('map without a location', async ({ api, openPhone, capture }) => {
  const user = await api.signIn(VOLUNTEER_EMAIL);
  const phone = await openPhone(user, { locationPermission: 'blocked' });
  await expect(phone.page.getByText(t('map:noLocation.title'))).toBeVisible();
  await capture(phone, 'map-no-location');
});

scene('map with a shared spot', async ({ api, openPhone, capture }) => {
  await api.resetData();
  const user = await api.createUser();
  await user.createReport({ description: 'Mother cat with an eye infection' });
  await user.createReport({
    need: 'adoption',
    description: 'Her grown kitten, tame and healthy',
    photos: ['cat-tabby-closeup'],
  });
  const phone = await openPhone(user, { position: offsetCoordinate(DEMO_POSITION, -40) });
  await phone.page
    .getByTestId(/^marker-/)
    .last()
    .click();
  await capture(phone, 'map-spot');
});

scene('map with clusters', async ({ api, openPhone, capture }) => {
  await createClusteredLostPets(api);
  const phone = await openPhone(await api.signIn(VOLUNTEER_EMAIL));
  await expect(phone.page.getByTestId('marker-cluster').first()).toBeVisible();
  await capture(phone, 'map-clusters');
});

scene('map without a Maps key', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn(VOLUNTEER_EMAIL), { isMapAvailable: false });
  await expect(phone.page.getByText(t('map:summary.order'))).toBeAttached();
  await capture(phone, 'map-list-only');
});
