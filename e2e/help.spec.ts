import type { Page } from '@playwright/test';
import type { Place } from '@/types/api.types';
import { DEMO_POSITION, expect, test, type TestUser } from './support';
import { openTab } from './support/community';

async function fetchNearestPlaces(user: TestUser): Promise<Place[]> {
  const { lat, lng } = DEMO_POSITION;
  return (await user.request('get', `/places?lat=${lat}&lng=${lng}`)).items;
}

/** The list recycles its rows, so their order in the document says nothing about the screen. */
function listNamesFromTop(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /^Directions to/ })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((button) => button.ariaLabel!.replace('Directions to ', '')),
    );
}

test('Help lists the nearest places first', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const expectedNames = (await fetchNearestPlaces(user)).slice(0, 3).map(({ name }) => name);
  const { page } = await openPhone(user);

  await openTab(page, 'Help');

  expect(expectedNames).toHaveLength(3);
  await expect.poll(async () => (await listNamesFromTop(page)).slice(0, 3)).toEqual(expectedNames);
});

test('Help opens the dialer and the maps app', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const {
    name,
    phone: phoneNumber,
    lat,
    lng,
  } = (await fetchNearestPlaces(user)).find((place) => place.phone)!;
  const phone = await openPhone(user, { position: { lat, lng } });
  await openTab(phone.page, 'Help');

  await phone.page.getByRole('button', { name: `Call ${name}`, exact: true }).click();
  await phone.page.getByRole('button', { name: `Directions to ${name}`, exact: true }).click();

  await expect
    .poll(async () => (await phone.readDevice()).openedUrls)
    .toEqual([
      `tel:${phoneNumber}`,
      expect.stringContaining(`${lat.toFixed(6)},${lng.toFixed(6)}`),
    ]);
});

test('after an offline launch, Help shows the stored list sorted from the new position', async ({
  api,
  openPhone,
}) => {
  const user = await api.createUser();
  const { name, lat, lng } = (await fetchNearestPlaces(user)).at(-1)!;
  const phone = await openPhone(user);
  const { page } = phone;
  // The list is stored without a visit to the Help tab.
  await expect.poll(() => page.evaluate(() => 'pawflare.cache.places' in localStorage)).toBe(true);

  await phone.setDevice({ isOnline: false, position: { lat, lng } });
  await phone.launchApp();
  await openTab(page, 'Help');

  await expect(page.getByText(/You are offline\. Showing the list from .*\d/)).toBeVisible();
  await expect.poll(async () => (await listNamesFromTop(page))[0]).toBe(name);
});
