import type { Page } from '@playwright/test';
import { DEMO_POSITION, expect, offsetCoordinate, test } from './support';
import { createClusteredLostPets } from './support/clusters';

const NEAR_POSITION = offsetCoordinate(DEMO_POSITION, 200, 200);
const MINUTE_MS = 60_000;

const getMarkers = (page: Page) => page.getByTestId(/^marker-/);
const getCityPill = (page: Page) => page.getByRole('button', { name: /choose a city$/ });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

async function waitUntilLive(page: Page): Promise<void> {
  await expect(getCityPill(page)).toHaveAccessibleName(/, Live,/);
  await expect(page.getByRole('progressbar')).toBeHidden();
}

async function dragVertically(page: Page, x: number, fromY: number, toY: number): Promise<void> {
  await page.mouse.move(x, fromY);
  await page.mouse.down();
  await page.mouse.move(x, toY, { steps: 10 });
  await page.mouse.up();
}

test('an empty map names the city and says that nothing is nearby', async ({ api, openPhone }) => {
  const { page } = await openPhone(await api.createUser());

  await expect(getHeading(page, 'No open reports nearby')).toBeVisible();
  await expect(getCityPill(page)).toContainText('Montevideo');
});

test('a report 3 km away appears without a reload', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const { page } = await openPhone(await api.createUser());
  await waitUntilLive(page);

  await reporter.createReport(offsetCoordinate(DEMO_POSITION, 0, 3000));

  await expect(page.getByRole('button', { name: 'Health, 3 km away' })).toBeInViewport();
  await expect(getHeading(page, '1 animal needs help')).toBeVisible();
});

test('a withdrawn report leaves the map and the list', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const report = await reporter.createReport(NEAR_POSITION);
  const { page } = await openPhone(await api.createUser());
  await waitUntilLive(page);
  await expect(getMarkers(page)).toHaveCount(1);

  await reporter.request('post', `/reports/${report.id}/withdraw`);

  await expect(getMarkers(page)).toHaveCount(0);
  await expect(getHeading(page, 'No open reports nearby')).toBeVisible();
});

test('the map polls while the stream is down', async ({ api, openPhone, advanceTime }) => {
  const reporter = await api.createUser();
  const { page } = await openPhone(await api.createUser(), {
    prepare: (phone) => phone.failRequests('/reports/stream', 503, 'service_unavailable'),
  });
  await expect(getCityPill(page)).toContainText('Reconnecting');
  await expect(getHeading(page, 'No open reports nearby')).toBeVisible();

  await reporter.createReport(NEAR_POSITION);
  await advanceTime(15_000);

  await expect(page.getByTestId('marker-health')).toBeVisible();
});

test('a report made while offline appears on reconnect', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const phone = await openPhone(await api.createUser());
  await waitUntilLive(phone.page);
  await phone.setDevice({ isOnline: false });
  await reporter.createReport(NEAR_POSITION);

  await phone.setDevice({ isOnline: true });

  await expect(phone.page.getByTestId('marker-health')).toBeVisible();
});

test('an offline start shows the last pins with their date', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport(NEAR_POSITION);
  const phone = await openPhone(user);
  await expect(getHeading(phone.page, '1 animal needs help')).toBeVisible();
  await expect(getMarkers(phone.page)).toHaveCount(1);

  await phone.setDevice({ isOnline: false });
  await phone.launchApp();

  await expect(phone.page.getByText(/You are offline\. Showing reports from .*\d/)).toBeVisible();
  await expect(getMarkers(phone.page)).toHaveCount(1);
});

test('a helped pin expires while the phone is offline', async ({ api, openPhone, advanceTime }) => {
  const [reporter, helper] = [await api.createUser(), await api.createUser()];
  const report = await reporter.createReport(NEAR_POSITION);
  await helper.request('post', '/claims', { report_id: report.id, method: 'photo_verified' });
  const phone = await openPhone(reporter);
  await expect(phone.page.getByTestId('marker-helped')).toBeVisible();

  await phone.setDevice({ isOnline: false });
  await advanceTime(15 * MINUTE_MS);

  await expect(getMarkers(phone.page)).toHaveCount(0);
});

test('a chip filters the pins and the list', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport(NEAR_POSITION);
  await user.createLostPet();
  const { page } = await openPhone(user);
  await expect(getMarkers(page)).toHaveCount(2);

  await page.getByRole('radio', { name: 'Lost pets' }).click();

  await expect(getHeading(page, '1 lost pet')).toBeVisible();
  await expect(getMarkers(page)).toHaveAttribute('data-testid', 'marker-lost_pet');
});

test('a pin opens its report', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  await reporter.createReport({ ...NEAR_POSITION, is_emergency: true });
  const { page } = await openPhone(await api.createUser());

  await page.getByRole('button', { name: 'Emergency, Health, 280 m away' }).click();

  await expect(page.getByRole('button', { name: /^Directions/ })).toBeVisible();
});

test('five reports on one coordinate open as a list', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport({ ...NEAR_POSITION, need: 'adoption' });
  for (const index of [1, 2, 3, 4, 5])
    await user.createReport({ description: `Kitten number ${index}` });
  const { page } = await openPhone(user);
  await expect(getMarkers(page)).toHaveCount(6);

  await page.getByTestId('marker-health').last().click();

  await expect(getHeading(page, '5 animals at this spot')).toBeInViewport();
  const cards = page.getByRole('button', { name: /Kitten number/ });
  await expect(cards).toHaveCount(5);
  await expect(cards.nth(3)).toBeInViewport();
});

test('a cluster splits into pins when it is tapped', async ({ api, openPhone }) => {
  await createClusteredLostPets(api);
  const { page } = await openPhone(await api.createUser());
  await expect(getHeading(page, '54 animals need help')).toBeVisible();
  const clusters = page.getByTestId('marker-cluster');

  await clusters.last().click();

  await expect(clusters).toHaveCount(0);
  await expect(page.getByTestId('marker-lost_pet').first()).toBeAttached();
});

test('dragging the sheet up opens the list', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport();
  const { page } = await openPhone(user);
  const heading = getHeading(page, '1 animal needs help');
  await expect(heading).toBeInViewport();
  const headingTop = (await heading.boundingBox())!.y;

  await dragVertically(page, 195, headingTop - 10, 200);

  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
});

test('the locate button returns after a pan', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport();
  const { page } = await openPhone(user);
  await expect(getMarkers(page)).toHaveCount(1);
  await dragVertically(page, 60, 500, 180);
  await expect(getMarkers(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Go to my location' }).click();

  await expect(page.getByTestId('marker-health')).toBeInViewport();
});

test('a viewport across the antimeridian shows both sides', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport({ lat: -16.8, lng: 179.997 });
  await user.createReport({ lat: -16.8, lng: -179.997, need: 'adoption' });

  const { page } = await openPhone(user, { position: { lat: -16.8, lng: -179.9995 } });

  await expect(page.getByTestId('marker-health')).toBeInViewport();
  await expect(page.getByTestId('marker-adoption')).toBeInViewport();
  await expect(getHeading(page, '2 animals need help')).toBeVisible();
});

test('without location, the map shows the city that the user picks', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport();
  const { page } = await openPhone(user, { locationPermission: 'blocked' });

  await page.getByRole('button', { name: 'Choose a city', exact: true }).click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('Montevideo');
  await page
    .getByRole('button', { name: /^Montevideo/ })
    .first()
    .click();

  await expect(page.getByTestId('marker-health')).toBeInViewport();
});

test('a build without a Maps key lists the reports', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport({
    ...offsetCoordinate(DEMO_POSITION, 3000),
    description: 'Dog in a ditch',
  });

  const { page } = await openPhone(user, { isMapAvailable: false });

  await expect(page.getByRole('button', { name: /Dog in a ditch, 3 km/ })).toBeVisible();
});
