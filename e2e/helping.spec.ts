import type { Page, Request } from '@playwright/test';
import { DEMO_POSITION, expect, offsetCoordinate, test } from './support';
import { getButton } from './support/compose';

const ON_SITE_POSITION = offsetCoordinate(DEMO_POSITION, 90, 0);
const HELPED_WINDOW_MS = 15 * 60_000;
/** Any JSON body of the app fits; the smallest sample photo is many times larger. */
const MAX_JSON_BODY_BYTES = 1000;

async function takeProofPhoto(page: Page): Promise<void> {
  await getButton(page, 'I helped').click();
  await getButton(page, 'Take photo').click();
}

function canCarryPhoto(request: Request): boolean {
  const body = request.postDataBuffer();
  const contentType = request.headers()['content-type'] ?? 'application/json';
  const byteCount = request.url().length + (body?.length ?? 0);
  return !contentType.startsWith('application/json') || byteCount > MAX_JSON_BODY_BYTES;
}

test('acceptance check 3: an emergency has a red pin and a hotline button that opens the dialer', async ({
  api,
  openPhone,
}) => {
  const report = await (await api.createUser()).createReport({ is_emergency: true });
  const phone = await openPhone(await api.createUser());

  await phone.page.getByTestId('marker-emergency').click();
  await getButton(phone.page, `Call hotline · ${report.hotline.phone}`).click();

  await expect(phone.page.getByText(/not a vet or an official body/)).toBeVisible();
  await expect.poll(async () => (await phone.readDevice()).openedUrls).toEqual(['tel:19505000']);
});

test('acceptance check 5: a photo of a cat on site marks the report helped for 15 minutes', async ({
  api,
  openPhone,
  advanceTime,
}) => {
  const report = await (await api.createUser()).createReport();
  const helper = await api.createUser({ first_name: 'Mateo' });
  const phone = await openPhone(helper, { position: ON_SITE_POSITION });
  const { page } = phone;
  await phone.openFromMap(report.description);
  const requests: Request[] = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));

  await takeProofPhoto(page);

  await expect(page.getByRole('heading', { name: 'Thank you, Mateo' })).toBeVisible();
  await getButton(page, 'Back to the map').click();
  await expect(page.getByTestId('marker-helped')).toBeVisible();
  expect(await helper.request('get', `/reports/${report.id}`)).toMatchObject({ status: 'helped' });

  await test.step('no request carried the photo, and it is deleted', async () => {
    const claimRequests = requests.filter((request) => request.method() === 'POST');
    expect(claimRequests.map((request) => request.postDataJSON())).toEqual([
      { report_id: report.id, method: 'photo_verified' },
    ]);
    expect(requests.filter(canCarryPhoto).map((request) => request.url())).toEqual([]);
    expect(Object.values(await phone.countPhotoFiles())).toEqual([0, 0]);
  });

  await advanceTime(HELPED_WINDOW_MS - 120_000);
  await expect(page.getByTestId('marker-helped')).toBeVisible();
  await advanceTime(120_000);
  await expect(page.getByTestId(/^marker-/)).toHaveCount(0);
});

test('acceptance check 6: a photo of a wall fails, and an approved request earns 15 points', async ({
  api,
  openPhone,
}) => {
  const owner = await api.createUser();
  const helper = await api.createUser({ first_name: 'Mateo' });
  const report = await owner.createReport();
  const ownerPhone = await openPhone(owner);
  const helperPhone = await openPhone(helper, {
    position: ON_SITE_POSITION,
    cameraPhoto: 'wall-brick',
  });
  await helperPhone.openFromMap(report.description);

  await takeProofPhoto(helperPhone.page);
  await expect(helperPhone.page.getByText('No animal found in the photo')).toBeVisible();
  await getButton(helperPhone.page, 'Request confirmation').click();
  await getButton(helperPhone.page, 'Back to the report').click();

  await ownerPhone.tapNotification(/Mateo/);
  await getButton(ownerPhone.page, "Approve Mateo's help").click();

  await helperPhone.tapNotification(/Your help was confirmed/);
  await expect(helperPhone.page.getByText('+15 points')).toBeVisible();
  expect(await helper.request('get', '/me')).toMatchObject({ points: 15 });
});

test('the owner sees a volunteer set out and cancel', async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const ownerPhone = await openPhone(owner);
  const volunteerPhone = await openPhone(await api.createUser({ first_name: 'Mateo' }));
  await ownerPhone.openFromMap(report.description);
  await volunteerPhone.openFromMap(report.description);

  await getButton(volunteerPhone.page, 'On my way').click();
  await expect(
    ownerPhone.page.getByText('Mateo is on the way').filter({ visible: true }),
  ).toBeVisible();

  await getButton(volunteerPhone.page, "I can't make it").click();
  await expect(ownerPhone.page.getByText('Nobody is on the way yet')).toBeVisible();
});

test('"On my way" disappears from an open report after 60 minutes', async ({
  api,
  openPhone,
  advanceTime,
}) => {
  const report = await (await api.createUser()).createReport();
  const phone = await openPhone(await api.createUser());
  await phone.openFromMap(report.description);
  await getButton(phone.page, 'On my way').click();
  await expect(phone.page.getByText('You are on the way', { exact: true })).toBeVisible();

  await advanceTime(60 * 60_000);

  await expect(phone.page.getByText('Nobody is on the way yet')).toBeVisible();
});

test('"Still needs help" reopens the report and reverses the help', async ({ api, openPhone }) => {
  const [owner, helper] = [await api.createUser(), await api.createUser()];
  const report = await owner.createReport();
  await helper.request('post', '/claims', { report_id: report.id, method: 'photo_verified' });
  const [ownerPhone, helperPhone] = [await openPhone(owner), await openPhone(helper)];
  await ownerPhone.openFromMap(report.description);
  await helperPhone.openFromMap(report.description);
  await expect(helperPhone.page.getByText('You helped this animal')).toBeVisible();

  await getButton(ownerPhone.page, 'Still needs help').click();
  await getButton(ownerPhone.page, 'Reopen report').click();

  await expect(helperPhone.page.getByText(/Your help was not confirmed/)).toBeVisible();
  await getButton(helperPhone.page, 'Back').click();
  await expect(helperPhone.page.getByTestId('marker-health')).toBeVisible();
  expect(await helper.request('get', '/me')).toMatchObject({ points: 0 });
});
