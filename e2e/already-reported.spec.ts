import { DEMO_POSITION, expect, offsetCoordinate, test } from './support';
import { getButton, prepareReport } from './support/compose';

const EXISTING_DESCRIPTION = 'Tabby limping by the bakery';
const NEW_DESCRIPTION = 'It has moved under the blue van';
const position = offsetCoordinate(DEMO_POSITION, 60);

test('a second reporter adds their text to the existing report', async ({ api, openPhone }) => {
  const owner = await api.createUser({ first_name: 'Ana' });
  const passerby = await api.createUser({ first_name: 'Bruno' });
  await owner.createReport({ description: EXISTING_DESCRIPTION });
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openFromMap(EXISTING_DESCRIPTION);
  const { page } = await openPhone(passerby, { position });
  await prepareReport(page, { description: NEW_DESCRIPTION });

  await expect(page.getByRole('heading', { name: 'Already reported?' })).toBeVisible();
  await page.getByRole('button', { name: EXISTING_DESCRIPTION }).click();
  await getButton(page, 'Add as a note').click();

  await expect(ownerPhone.page.getByText(NEW_DESCRIPTION)).toBeVisible();
  await expect(getButton(page, 'I helped')).toBeVisible();
  expect((await passerby.request('get', '/me/reports')).items).toEqual([]);
});

test('a second reporter sends their own report anyway', async ({ api, openPhone }) => {
  const passerby = await api.createUser();
  await (await api.createUser()).createReport({ description: EXISTING_DESCRIPTION });
  const { page } = await openPhone(passerby, { position });
  await prepareReport(page, { description: NEW_DESCRIPTION });
  await page.getByRole('button', { name: EXISTING_DESCRIPTION }).click();

  await getButton(page, 'Back to my report').click();
  await getButton(page, 'Send').click();

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  const { items } = await passerby.request('get', '/me/reports');
  expect(items).toMatchObject([{ description: NEW_DESCRIPTION }]);
});
