import { expect, test } from './support';
import { openProfileRow, openTab } from './support/community';

test('acceptance check 8: the leaderboard shows first names and initials, and no e-mail', async ({
  api,
  openPhone,
}) => {
  const lucia = await api.createUser({ first_name: 'Lucía', last_name: 'Fernández' });
  const mateo = await api.createUser({ first_name: 'Mateo', last_name: 'Rodríguez' });
  const andres = await api.createUser({ first_name: 'Andrés', last_name: 'Pereira' });
  const camila = await api.createUser({ first_name: 'Camila', last_name: 'Silva' });
  for (const user of [lucia, mateo, andres, camila]) await user.createReport();
  const { page } = await openPhone(camila);
  const response = page.waitForResponse(/\/leaderboard\?/);

  await openTab(page, 'Leaderboard');

  for (const name of ['Lucía F.', 'Mateo R.', 'Andrés P.', 'Camila S. (you)']) {
    await expect(page.getByText(name, { exact: true })).toBeVisible();
  }
  const privateData = /@|Fernández|Rodríguez|Pereira|Silva/;
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(privateData);
  await expect(page.locator('#root')).not.toContainText(privateData);
  expect(await (await response).text()).not.toMatch(privateData);
});

test('a changed name appears on Profile and on the leaderboard', async ({ api, openPhone }) => {
  const user = await api.createUser({ first_name: 'Camila', last_name: 'Silva' });
  await user.createReport();
  const { page } = await openPhone(user);
  await openProfileRow(page, 'Edit name');

  await page.getByRole('textbox', { name: 'First name' }).fill('Cami');
  await page.getByRole('textbox', { name: 'Surname' }).fill('Öztürk');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Cami Öztürk')).toBeVisible();
  await openTab(page, 'Leaderboard');
  await expect(page.getByText('Cami Ö. (you)')).toBeVisible();
});

test('the empty leaderboard leads to the map', async ({ api, openPhone }) => {
  const { page } = await openPhone(await api.createUser());
  await openTab(page, 'Leaderboard');

  await page.getByRole('button', { name: 'Find an animal to help' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
