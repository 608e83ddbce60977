import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { openProfileRow } from './support/community';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getMapTab = (page: Page) => page.getByRole('tab', { name: 'Map' });

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function deleteAccount(page: Page) {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
}

test('a new user signs up, passes onboarding and stays signed in', async ({ openPhone }) => {
  const phone = await openPhone(null, {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  const { page } = phone;

  await getButton(page, 'Create an account').click();
  await getField(page, 'First name').fill('Paula');
  await getField(page, 'Surname').fill('Ríos');
  await getField(page, 'E-mail').fill('paula@example.com');
  await getField(page, 'Password').fill('a long password');
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('dialog')).toContainText('not a vet or an official body');
  await getButton(page, 'I understand').click();
  await getButton(page, 'Allow location').click();
  await getButton(page, 'Turn on alerts').click();
  await expect(getMapTab(page)).toBeVisible();

  await phone.launchApp();
  await expect(getMapTab(page)).toBeVisible();
});

test('with location denied, the map opens on the chosen city', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  await reporter.createReport({ lat: 41.0138, lng: 28.9497 });
  const { page } = await openPhone(null, {
    locationPermission: 'undetermined',
    promptResult: 'denied',
  });

  await signIn(page, await api.createUser());
  await getButton(page, 'Allow location').click();
  await getField(page, 'City name').fill('Istanbul');
  await getButton(page, 'Istanbul, TR').click();
  await getButton(page, 'Not now').click();

  await expect(page.getByTestId('marker-health')).toBeInViewport();
});

test('a forgotten password is replaced with the mailed code', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const { page } = await openPhone(null);

  await getField(page, 'E-mail').fill(user.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const [mail] = await api.readMail();
  await getField(page, '6-digit code').fill(mail!.text.match(/\b\d{6}\b/)![0]);
  await getField(page, 'New password').fill('a replacement password');
  await getButton(page, 'Save and sign in').click();

  await expect(getButton(page, 'Allow location')).toBeVisible();
  expect((await api.signIn(user.email, 'a replacement password')).id).toBe(user.id);
});

test('changing the password signs out only the other phone', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const otherPhone = await openPhone(user);
  const phone = await openPhone(user);

  await openProfileRow(phone.page, 'Change password');
  await getField(phone.page, 'Current password').fill(user.password);
  await getField(phone.page, 'New password').fill('a replacement password');
  await getButton(phone.page, 'Save password').click();
  await expect(phone.page.getByText('Your password was changed.')).toBeVisible();
  await otherPhone.launchApp();

  await expect(getButton(otherPhone.page, 'Sign in')).toBeVisible();
  await expect(getMapTab(phone.page)).toBeVisible();
});

test('a suspended user sees the support address and can delete the account', async ({
  api,
  openPhone,
}) => {
  const user = await api.createUser();
  await api.suspendUser(user);
  const { page } = await openPhone(null);

  await signIn(page, user);
  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(page.getByText('support@pawflare.example')).toBeVisible();
  await getButton(page, 'Delete account').click();
  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test("acceptance check 12: after account deletion, sign-in fails and the user's reports vanish", async ({
  api,
  openPhone,
}) => {
  const user = await api.createUser();
  await user.createReport();
  const volunteerPhone = await openPhone(await api.createUser());
  const pin = volunteerPhone.page.getByTestId('marker-health');
  await expect(pin).toBeVisible();
  const { page } = await openPhone(user);

  await openProfileRow(page, 'Delete account');
  await deleteAccount(page);
  await signIn(page, user);

  await expect(page.getByText('The e-mail or password is incorrect.')).toBeVisible();
  await expect(pin).toHaveCount(0);
});
