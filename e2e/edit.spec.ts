import { expect, test } from './support';
import { addPhoto, fillReportFields, getButton, getTextField } from './support/compose';

test("the owner edits a report's text, need, emergency, pin and photos", async ({
  api,
  openPhone,
}) => {
  const owner = await api.createUser();
  const report = await owner.createReport({ photos: ['cat-tortoiseshell', 'dog-porch'] });
  const phone = await openPhone(owner);
  const { page } = phone;
  const description = 'Now also dehydrated, behind the kiosk';
  await phone.openFromMap(report.description);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Remove photo 1').click();
  await addPhoto(page, 'gallery', 2);
  await fillReportFields(page, { need: 'food_water', description, isEmergency: true });
  await page.getByLabel('Map for placing the pin').click({ position: { x: 40, y: 140 } });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Changes saved.')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeVisible();
  const edited = await owner.request('get', `/reports/${report.id}`);
  expect(edited).toMatchObject({
    description,
    need: 'food_water',
    is_emergency: true,
    photos: [{ id: report.photos[1]?.id }, {}],
  });
  expect(edited.lng).toBeLessThan(report.lng);
});

test("the owner edits a notice's contact note", async ({ api, openPhone }) => {
  const owner = await api.createUser();
  const lostPet = await owner.createLostPet();
  const phone = await openPhone(owner);
  const { page } = phone;
  await phone.openFromMap(lostPet.name);
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit').click();

  await getTextField(page, 'Contact note').fill('Ask for Ana at the bakery');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Changes saved.')).toBeVisible();
  expect(await owner.request('get', `/lostpets/${lostPet.id}`)).toMatchObject({
    contact_note: 'Ask for Ana at the bakery',
    lat: lostPet.lat,
    photos: [{ id: lostPet.photos[0]?.id }],
  });
});
