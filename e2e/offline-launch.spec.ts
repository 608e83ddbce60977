import { expect, test, type Phone } from './support';
import { openMyReports, queueReport } from './support/outbox';

/** Restarts the app without a connection, once it has stored each of `slots`. */
async function restartOffline(phone: Phone, slots: string[]) {
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage)))
    .toEqual(expect.arrayContaining(slots.map((slot) => `pawflare.cache.${slot}`)));
  await phone.setDevice({ isOnline: false });
  await phone.launchApp();
}

test('an offline launch opens signed in, with the last pins', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport();
  const phone = await openPhone(user);
  await expect(phone.page.getByTestId('marker-health')).toBeVisible();

  await restartOffline(phone, ['pins']);

  await expect(phone.page.getByTestId('marker-health')).toBeVisible();
});

test('an offline launch shows My reports with its date', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await user.createReport({ description: 'Pigeon with a broken wing' });
  const phone = await openPhone(user);

  await restartOffline(phone, ['myReports']);
  await openMyReports(phone.page);

  await expect(phone.page.getByRole('button', { name: /Pigeon with a broken wing/ })).toBeVisible();
  await expect(phone.page.getByText(/Showing the list from/)).toBeVisible();
});

test('an emergency queued after an offline launch offers the hotline', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.createUser());
  await restartOffline(phone, ['hotline']);
  await queueReport(phone.page, { isEmergency: true });
  await openMyReports(phone.page);

  await phone.page.getByRole('button', { name: 'Call hotline' }).click();

  await expect(phone.page.getByText('Nobody has been alerted yet.')).toBeVisible();
  await expect.poll(async () => (await phone.readDevice()).openedUrls).toEqual(['tel:19505000']);
});
