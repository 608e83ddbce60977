import { expect, test } from './support';
import { addFlag } from './support/community';
import { getButton, getTextField } from './support/compose';
import { addNote } from './support/detail';

test('a note appears live for another user', async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const [ownerPhone, authorPhone] = [
    await openPhone(owner),
    await openPhone(await api.createUser()),
  ];
  await ownerPhone.openFromMap(report.description);
  await expect(ownerPhone.page.getByText(/No updates yet/)).toBeVisible();
  await authorPhone.openFromMap(report.description);

  await getTextField(authorPhone.page, 'Add note').fill('Bringing a carrier 🐈');
  await getButton(authorPhone.page, 'Send note').click();

  await expect(ownerPhone.page.getByText('Bringing a carrier 🐈', { exact: true })).toBeVisible();
});

test("acceptance check 9: a blocked user's notes no longer show", async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const blockedUser = await api.createUser({ first_name: 'Bruno' });
  const report = await owner.createReport();
  await addNote(owner, report, 'It is under the van');
  await addNote(blockedUser, report, 'An unkind remark');
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  await phone.openFromMap(report.description);

  await getButton(page, 'Options for the note by Bruno').click();
  await getButton(page, 'Block user').click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('An unkind remark')).toHaveCount(0);
  await expect(page.getByText('It is under the van')).toBeVisible();
});

test('a report that is withdrawn while open says so', async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const phone = await openPhone(await api.createUser());
  await phone.openFromMap(report.description);
  await expect(phone.page.getByText(/No updates yet/)).toBeVisible();

  await owner.request('post', `/reports/${report.id}/withdraw`);

  await expect(phone.page.getByText('This report is no longer available')).toBeVisible();
});

test("a report disappears while open when its owner's account is deleted", async ({
  api,
  openPhone,
}) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const phone = await openPhone(await api.createUser());
  await phone.openFromMap(report.description);
  await expect(phone.page.getByText(/No updates yet/)).toBeVisible();

  await owner.request('delete', '/me');

  await expect(phone.page.getByText('This report is no longer available')).toBeVisible();
});

test('the owner of a report that is hidden while open is told why', async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const moderator = await api.createUser({ role: 'moderator' });
  const report = await owner.createReport();
  const flag = await addFlag(await api.createUser(), 'report', report);
  const phone = await openPhone(owner);
  await phone.openFromMap(report.description);
  await expect(phone.page.getByText(/No updates yet/)).toBeVisible();

  await moderator.request('post', `/flags/${flag.id}/resolve`, { action: 'hide' });

  await expect(phone.page.getByText('Hidden by a moderator')).toBeVisible();
});

test('a report is polled while its stream is down', async ({ api, openPhone, advanceTime }) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const phone = await openPhone(await api.createUser());
  await phone.failRequests(`/reports/${report.id}/stream`, 503, 'service_unavailable');
  await phone.openFromMap(report.description);
  await expect(phone.page.getByText(/No updates yet/)).toBeVisible();
  await addNote(owner, report, 'It is under the van');

  await advanceTime(15_000);

  await expect(phone.page.getByText('It is under the van')).toBeVisible();
});

test('a double tap zooms the photo viewer', async ({ api, openPhone }) => {
  const report = await (await api.createUser()).createReport();
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  await phone.openFromMap(report.description);
  await getButton(page, 'Open photo 1 of 1').click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  const { width, height } = page.viewportSize()!;
  await expect(photo).toBeVisible();
  // The viewer has its final layout once the loaded photo has taken its own proportions.
  await expect.poll(async () => (await photo.boundingBox())?.height).toBeLessThan(height);

  // The gesture's time limits run on the page's clock, which must not depend on the machine's speed.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.mouse.dblclick(width / 2, height / 2);
  await page.clock.resume();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * width);
});
