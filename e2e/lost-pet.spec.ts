import { expect, test } from './support';
import { addPhoto, fillLostPetFields, getButton, getTextField } from './support/compose';
import { addSighting } from './support/detail';

test('acceptance check 11: a sighting notifies the owner, and only the owner sees Close', async ({
  api,
  openPhone,
}) => {
  const ownerPhone = await openPhone(await api.createUser());
  const neighbourPhone = await openPhone(await api.createUser({ first_name: 'Lucía' }));

  await test.step('the owner creates a notice', async () => {
    const { page } = ownerPhone;
    await getButton(page, 'Report').click();
    await page.getByRole('button', { name: /Lost your own pet/ }).click();
    await addPhoto(page, 'camera', 1);
    await getButton(page, 'Next').click();
    await fillLostPetFields(page);
    await getButton(page, 'Next').click();
    await getButton(page, 'Send').click();
    await getButton(page, 'Back to the map').click();
  });

  await test.step('a neighbour reports a sighting', async () => {
    const { page } = neighbourPhone;
    await page.getByTestId('marker-lost_pet').click();
    await getButton(page, 'I saw it').click();
    await getTextField(page, 'Note for the owner').fill('On the wall behind the bakery');
    await getButton(page, 'Next').click();
    await getButton(page, 'Send').click();
    await getButton(page, 'Done').click();
    await expect(page.getByRole('heading', { name: 'Your sighting' })).toBeVisible();
  });

  await ownerPhone.tapNotification(/Lucía saw Nube/);
  await expect(ownerPhone.page.getByText('On the wall behind the bakery')).toBeVisible();
  await expect(getButton(ownerPhone.page, 'Close notice')).toBeVisible();
  await expect(getButton(neighbourPhone.page, 'Close notice')).toHaveCount(0);
});

test('closing a notice as found thanks those who reported a sighting', async ({
  api,
  openPhone,
}) => {
  const [owner, neighbour] = [await api.createUser(), await api.createUser()];
  await addSighting(neighbour, await owner.createLostPet());
  const [ownerPhone, neighbourPhone] = [await openPhone(owner), await openPhone(neighbour)];
  await ownerPhone.openFromMap(/Mishi/);

  await getButton(ownerPhone.page, 'Close notice').click();
  await getButton(ownerPhone.page, 'Yes, Mishi is home').click();

  await neighbourPhone.tapNotification(/Mishi is back home/);
  await expect(neighbourPhone.page.getByText('Mishi is home')).toBeVisible();
});
