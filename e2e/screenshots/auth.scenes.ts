import type { Page } from '@playwright/test';
import { expect, scene, t } from '../support';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

scene('sign in', async ({ openPhone, capture }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await getField(page, t('auth:fields.email')).fill('camila@example.com');
  await getField(page, t('auth:fields.password')).fill('not-the-password');
  await capture(phone, 'sign-in-filled');

  await getButton(page, t('auth:signIn.submit')).click();
  await expect(page.getByText(t('errors:invalid_credentials'))).toBeVisible();
  await capture(phone, 'sign-in-error');

  await phone.stallRequests('/auth/login');
  await getButton(page, t('auth:signIn.submit')).click();
  await capture(phone, 'sign-in-loading');
});

scene('sign up', async ({ openPhone, capture }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await getButton(page, t('auth:signIn.createAccount')).click();
  await expect(getField(page, t('auth:fields.firstName'))).toBeVisible();
  await capture(phone, 'sign-up-empty');

  await getButton(page, t('auth:signUp.submit')).click();
  await expect(page.getByText(t('auth:validation.rules'))).toBeVisible();
  await capture(phone, 'sign-up-invalid');

  await getField(page, t('auth:fields.firstName')).fill('Paula');
  await getField(page, t('auth:fields.lastName')).fill('Ríos');
  await getField(page, t('auth:fields.email')).fill('paula@example.com');
  await getField(page, t('auth:fields.password')).fill('a long password');
  await page.getByRole('checkbox').click();
  await getButton(page, t('auth:signUp.submit')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, 'sign-up-disclaimer');

  await phone.setDevice({ isOnline: false });
  await getButton(page, t('auth:disclaimer.confirm')).click();
  await expect(page.getByText(t('errors:no_connection'))).toBeVisible();
  await capture(phone, 'sign-up-offline');
});

scene('password reset', async ({ openPhone, capture }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await getField(page, t('auth:fields.email')).fill('camila@example.com');
  await getButton(page, t('auth:signIn.forgotPassword')).click();
  await expect(getButton(page, t('auth:forgot.submit'))).toBeVisible();
  await capture(phone, 'forgot-password-filled');

  await getButton(page, t('auth:forgot.submit')).click();
  await getButton(page, t('auth:reset.resend')).click();
  await expect(page.getByText(t('auth:reset.resent'))).toBeVisible();
  await capture(phone, 'reset-password-resent');

  await getButton(page, t('actions.back')).click();
  await phone.failRequests('/auth/password-reset', 409, 'mail_not_configured');
  await getButton(page, t('auth:forgot.submit')).click();
  await expect(page.getByRole('button', { name: t('account:support.title') })).toBeVisible();
  await capture(phone, 'forgot-password-without-mail');
});

scene('about and policies', async ({ openPhone, capture }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await getButton(page, t('account:about.title')).click();
  await expect(page.getByRole('button', { name: t('account:support.title') })).toBeVisible();
  await capture(phone, 'about-filled');

  await getButton(page, t('account:about.rules')).click();
  await capture(phone, 'community-rules-filled');

  await getButton(page, t('actions.back')).click();
  await getButton(page, t('account:about.privacy')).click();
  await capture(phone, 'privacy-filled');
});

scene('policy without data', async ({ openPhone, capture }) => {
  const phone = await openPhone(null, { prepare: (phone) => phone.failRequests('/about') });
  const { page } = phone;
  await getButton(page, t('account:about.title')).click();
  await getButton(page, t('account:about.privacy')).click();
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await capture(phone, 'privacy-error');

  await phone.restoreRequests();
  await phone.setDevice({ isOnline: false });
  await getButton(page, t('actions.retry')).click();
  await expect(page.getByRole('heading', { name: t('state.offlineTitle') })).toBeVisible();
  await capture(phone, 'privacy-offline');

  await phone.stallRequests('/about');
  await phone.setDevice({ isOnline: true });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(phone, 'privacy-loading');
});
