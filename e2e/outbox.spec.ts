import { randomUUID } from 'node:crypto';
import { DEMO_POSITION, expect, test as baseTest, type Phone, type TestUser } from './support';
import { getButton, getTextField } from './support/compose';
import { dropNextResponse, fillReport, openMyReports, queueReport } from './support/outbox';

const HOUR_MS = 3_600_000;
const REPORT_POINTS = 5;

const test = baseTest.extend<{ reporter: TestUser; volunteer: TestUser; phone: Phone }>({
  reporter: async ({ api }, use) => use(await api.createUser()),
  volunteer: async ({ api }, use) => {
    const volunteer = await api.createUser({ first_name: 'Bruno' });
    const device = { push_token: randomUUID(), alerts_on: true, ...DEMO_POSITION };
    await volunteer.request('put', `/devices/${randomUUID()}`, device);
    await use(volunteer);
  },
  phone: async ({ openPhone, reporter }, use) => use(await openPhone(reporter)),
});

const listReports = async (user: TestUser) => (await user.request('get', '/me/reports')).items;

/** Waits until the outbox is empty, then expects one report, one award and one alert. */
async function expectOneDelivery(
  phone: Phone,
  reporter: TestUser,
  volunteer: TestUser,
  photoCount = 1,
) {
  await expect.poll(() => listReports(reporter)).not.toEqual([]);
  await expect.poll(async () => (await phone.countPhotoFiles()).storedCount).toBe(0);
  const reports = await listReports(reporter);
  expect(reports).toHaveLength(1);
  expect(reports[0].photos).toHaveLength(photoCount);
  expect((await reporter.request('get', '/me')).points).toBe(REPORT_POINTS);
  await expect
    .poll(async () => (await volunteer.request('get', '/notifications')).items)
    .toMatchObject([{ subject_id: reports[0].id }]);
}

async function reconnectPhone(phone: Phone) {
  await phone.setDevice({ isOnline: false });
  await phone.setDevice({ isOnline: true });
}

test('acceptance check 7: an offline report shows Pending sync and posts once', async ({
  phone,
  reporter,
  volunteer,
}) => {
  const { page } = phone;
  await phone.setDevice({ isOnline: false });
  await queueReport(page, { description: 'Thin dog by the bus stop' });
  await openMyReports(page);
  await expect(page.getByText('Pending sync', { exact: true })).toBeVisible();
  expect(await listReports(reporter)).toEqual([]);

  await phone.setDevice({ isOnline: true });

  await expect(page.getByRole('button', { name: /^Health, Open, Thin dog/ })).toBeVisible();
  await expect(page.getByText('Pending sync', { exact: true })).toBeHidden();
  await expectOneDelivery(phone, reporter, volunteer);
});

test('a lost response is retried after the backoff', async ({
  phone,
  reporter,
  volunteer,
  advanceTime,
}) => {
  await dropNextResponse(phone, '/reports');
  await queueReport(phone.page, { photoCount: 2 });

  await advanceTime(30_000);

  await expectOneDelivery(phone, reporter, volunteer, 2);
});

test('a kill after photo 1 of 3 resumes with photo 2', async ({ phone, reporter, volunteer }) => {
  let uploadCount = 0;
  // The second upload is never answered.
  await phone.interceptRequests('/media', (route) => ++uploadCount !== 2 && route.fallback());
  await fillReport(phone.page, { photoCount: 3 });
  await getButton(phone.page, 'Send').click();
  await expect.poll(() => uploadCount).toBe(2);

  await phone.launchApp();

  await expectOneDelivery(phone, reporter, volunteer, 3);
  expect(uploadCount).toBe(4);
});

test('photos that the server deleted during 48 h offline are uploaded again', async ({
  phone,
  reporter,
  volunteer,
  advanceTime,
}) => {
  let uploadCount = 0;
  phone.page.on(
    'requestfinished',
    (request) => (uploadCount += Number(request.url().endsWith('/media'))),
  );
  await phone.failRequests('/reports', 503, 'service_unavailable');
  await queueReport(phone.page);
  await phone.setDevice({ isOnline: false });
  await phone.restoreRequests();
  await advanceTime(48 * HOUR_MS);

  await phone.setDevice({ isOnline: true });

  await expectOneDelivery(phone, reporter, volunteer);
  expect(uploadCount).toBe(2);
});

test('a restart, which changes every photo URI, keeps a queued report', async ({
  phone,
  reporter,
  volunteer,
}) => {
  await phone.setDevice({ isOnline: false });
  await queueReport(phone.page);

  await phone.launchApp();
  await phone.setDevice({ isOnline: true });

  await expectOneDelivery(phone, reporter, volunteer);
});

test('discarding the first of two during its upload sends the second', async ({
  phone,
  reporter,
  volunteer,
}) => {
  const { page } = phone;
  await phone.setDevice({ isOnline: false });
  await queueReport(page, { description: 'First report to queue' });
  await queueReport(page, { description: 'Second report to queue' });
  await openMyReports(page);
  let releaseUploads!: () => void;
  const released = new Promise<void>((resolve) => (releaseUploads = resolve));
  await phone.interceptRequests('/media', (route) => released.then(() => route.fallback()));
  await phone.setDevice({ isOnline: true });
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toHaveCount(2);

  await getButton(page, 'Discard: First report to queue').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('First report to queue')).toBeHidden();
  releaseUploads();

  await expectOneDelivery(phone, reporter, volunteer);
  expect(await listReports(reporter)).toMatchObject([{ description: 'Second report to queue' }]);
});

test('tapping Send twice posts once', async ({ phone, reporter, volunteer }) => {
  await fillReport(phone.page);

  await getButton(phone.page, 'Send').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectOneDelivery(phone, reporter, volunteer);
});

test('an expired token, a 429 and a 503 only delay a report', async ({
  phone,
  reporter,
  volunteer,
  advanceTime,
}) => {
  await phone.setDevice({ isOnline: false });
  await queueReport(phone.page);
  await openMyReports(phone.page);
  await advanceTime(HOUR_MS);

  await phone.failRequests('/reports', 429, 'rate_limited');
  await phone.setDevice({ isOnline: true });
  await expect(phone.page.getByText('You have sent a lot in a short time.')).toBeVisible();
  await phone.failRequests('/reports', 503, 'service_unavailable');
  await reconnectPhone(phone);
  await expect(phone.page.getByText('Pawflare is unavailable right now. We will')).toBeVisible();
  await phone.restoreRequests();
  await getButton(phone.page, 'Send now: Cat with a hurt leg, under the van').click();

  await expectOneDelivery(phone, reporter, volunteer);
});

test('a queued report waits for its own user to sign in again', async ({
  api,
  phone,
  reporter,
  volunteer,
}) => {
  const { page } = phone;
  const otherUser = await api.createUser();
  async function signOut() {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await getButton(page, 'Sign out').click();
  }
  async function signIn({ email, password }: TestUser) {
    await getTextField(page, 'E-mail').fill(email);
    await getTextField(page, 'Password').fill(password);
    await getButton(page, 'Sign in').click();
  }
  await phone.setDevice({ isOnline: false });
  await queueReport(page);
  await signOut();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await phone.setDevice({ isOnline: true });

  await signIn(otherUser);
  await getButton(page, 'Allow location').click();
  await getButton(page, 'Not now').click();
  await phone.runBackgroundTask();
  expect([...(await listReports(otherUser)), ...(await listReports(reporter))]).toEqual([]);
  await signOut();
  await signIn(reporter);

  await expectOneDelivery(phone, reporter, volunteer);
});

test('a report that was helped and deleted before the retry does not return', async ({
  phone,
  reporter,
  volunteer,
  advanceTime,
}) => {
  await dropNextResponse(phone, '/reports');
  await queueReport(phone.page);
  await phone.setDevice({ isOnline: false });
  const [report] = await listReports(reporter);
  await volunteer.request('post', '/claims', { report_id: report.id, method: 'photo_verified' });
  await advanceTime(25 * HOUR_MS);
  expect((await phone.countPhotoFiles()).storedCount).toBe(1);

  await phone.setDevice({ isOnline: true });

  await expect.poll(async () => (await phone.countPhotoFiles()).storedCount).toBe(0);
  expect(await listReports(reporter)).toEqual([]);
  expect((await reporter.request('get', '/me')).points).toBe(REPORT_POINTS);
});

test('a refused report is edited and sent again', async ({ phone, reporter, volunteer }) => {
  const { page } = phone;
  await phone.setDevice({ isOnline: false });
  await queueReport(page);
  await phone.failRequests('/reports', 400, 'invalid_input');
  await phone.setDevice({ isOnline: true });
  await getButton(page, 'Review').click();
  await phone.restoreRequests();

  await page.getByRole('button', { name: 'Edit and send again' }).click();
  await getButton(page, 'Next').click();
  await expect(getTextField(page, 'Description')).toHaveValue('Cat with a hurt leg, under the van');
  await getButton(page, 'Next').click();
  await getButton(page, 'Send').click();

  await expectOneDelivery(phone, reporter, volunteer);
});
