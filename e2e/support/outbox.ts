import { expect, type Page } from '@playwright/test';
import { openProfileRow } from './community';
import { addPhoto, advanceToLocationStep, getButton } from './compose';
import type { Phone } from './phone';
import { t } from './translation';

type ReportInput = Parameters<typeof advanceToLocationStep>[1] & { photoCount?: number };

/** Goes from a tab to the last step of New Report. */
export async function fillReport(page: Page, { photoCount = 1, ...input }: ReportInput = {}) {
  await getButton(page, t('tabs.Report')).click();
  for (let number = 1; number <= photoCount; number++) await addPhoto(page, 'camera', number);
  await advanceToLocationStep(page, input);
}

/** Sends a report that cannot be delivered, and returns to the tabs. */
export async function queueReport(page: Page, input?: ReportInput): Promise<void> {
  await fillReport(page, input);
  await getButton(page, t('actions.send')).click();
  await expect(page.getByRole('heading', { name: t('compose:result.queued.title') })).toBeVisible();
  await getButton(page, t('compose:result.actions.map')).click();
}

export function openMyReports(page: Page): Promise<void> {
  return openProfileRow(page, t('outbox:title'));
}

export async function openInbox(page: Page): Promise<void> {
  await page.getByRole('button', { name: t('notifications:bell.label') }).click();
  await expect(page.getByRole('heading', { name: t('notifications:inbox.title') })).toBeVisible();
}

export async function openAlertPreferences(page: Page): Promise<void> {
  await openInbox(page);
  await getButton(page, t('notifications:alerts.title')).click();
}

/** Lets the next POST to `path` reach the server, and drops its response. */
export async function dropNextResponse(phone: Phone, path: string): Promise<void> {
  let isDropped = false;
  await phone.interceptRequests(path, async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.fallback();
    isDropped = true;
    await expect(await route.fetch()).toBeOK();
    await route.abort('connectionreset');
  });
}
