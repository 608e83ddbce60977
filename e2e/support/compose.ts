import { expect, type Page } from '@playwright/test';
import type { Need } from '@/types/api.types';
import { t } from './translation';

interface ReportInput {
  need?: Need;
  description?: string;
  isEmergency?: boolean;
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Adds what the fake camera or gallery returns, and waits until the form shows photo `number`. */
export async function addPhoto(page: Page, source: 'camera' | 'gallery', number: number) {
  await getButton(page, t(`compose:photos.${source}.name`)).click();
  await expect(
    page.getByRole('img', { name: t('compose:photos.photo', { number }) }),
  ).toBeVisible();
}

export async function fillReportFields(page: Page, input: ReportInput = {}): Promise<void> {
  const { need = 'health', description = 'Cat with a hurt leg, under the van' } = input;
  await page.getByRole('radio', { name: t(`need.${need}`) }).click();
  await getTextField(page, t('compose:description')).fill(description);
  if (input.isEmergency) await page.getByRole('switch', { name: t('emergency') }).click();
}

/** Goes from the photo step, which must have a photo, to the location step. */
export async function advanceToLocationStep(page: Page, input?: ReportInput): Promise<void> {
  await getButton(page, t('actions.next')).click();
  await fillReportFields(page, input);
  await getButton(page, t('actions.next')).click();
  await expect(getButton(page, t('actions.send'))).toBeVisible();
}

/** Goes from a tab to the location step of a report with one camera photo. */
export async function prepareReport(page: Page, input?: ReportInput): Promise<void> {
  await getButton(page, t('tabs.Report')).click();
  await addPhoto(page, 'camera', 1);
  await advanceToLocationStep(page, input);
}

export async function fillLostPetFields(page: Page): Promise<void> {
  await getTextField(page, t('compose:lostPet.name')).fill('Nube');
  await page.getByRole('radio', { name: t('compose:lostPet.speciesNames.cat') }).click();
  await getTextField(page, t('compose:description')).fill('Brown tabby, green eyes, no collar.');
  await getTextField(page, t('compose:lostPet.contactNote')).fill('Call 099 000 000, any time.');
}

/** The fake picker fetches its photo, so this keeps the next pick open until the app restarts. */
export async function suspendPicker(page: Page): Promise<void> {
  await page.evaluate(() => void (window.fetch = () => new Promise(() => undefined)));
}
