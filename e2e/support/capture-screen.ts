import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PHONE_VIEWPORT, SMALL_VIEWPORT } from './open-phone';
import type { Phone } from './phone';
import { listTextLayoutFaults } from './text-layout';
import { SCENE_LANGUAGE } from './translation';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'dark-390', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_VIEWPORT },
] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Longer than the app's transitions and debounce intervals. */
const SETTLE_DURATION_MS = 400;

export const SCENE_TEXT_SCALE = Number(process.env.SCENE_TEXT_SCALE ?? 1);
const variantFilter = new RegExp(process.env.SCENE_VARIANTS ?? '');

function isPageDrawn(): boolean {
  // expo-image loads lazily in a browser, so an image far outside the viewport would never complete.
  for (const image of Array.from(document.images)) image.loading = 'eager';
  return (
    document.fonts.status === 'loaded' &&
    document.querySelector('[data-map-busy]') === null &&
    Array.from(document.images).every((image) => image.complete || !image.checkVisibility())
  );
}

async function waitUntilSettled({ page, pendingRequests }: Phone): Promise<void> {
  // The browser reports a new size or scheme on its next frames, which the page's clock cannot skip.
  await page.evaluate(async () => void (await document.body.animate({}, 50).finished));
  await page.clock.runFor(SETTLE_DURATION_MS);
  await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
  await expect.poll(() => page.evaluate(isPageDrawn), 'fonts, images and maps').toBe(true);
}

async function checkAccessibility({ page }: Phone, fileName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${fileName}`).toEqual([]);
}

/** Saves the current screen and checks its text layout in each variant; runs axe in each scheme. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  const languageSuffix = SCENE_LANGUAGE === 'en' ? '' : `.${SCENE_LANGUAGE}`;
  const scaleSuffix = SCENE_TEXT_SCALE === 1 ? '' : `.x${SCENE_TEXT_SCALE}`;
  const checkedSchemes = new Set<string>();
  // A screen that is still mounting would miss the change of colour scheme.
  await waitUntilSettled(phone);

  for (const variant of VARIANTS.filter((candidate) => variantFilter.test(candidate.name))) {
    const fileName = `${name}.${variant.name}${languageSuffix}${scaleSuffix}.png`;
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.viewport);
    await waitUntilSettled(phone);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    expect.soft(await listTextLayoutFaults(page), `text layout in ${fileName}`).toEqual([]);
    if (!checkedSchemes.has(variant.colorScheme)) await checkAccessibility(phone, fileName);
    checkedSchemes.add(variant.colorScheme);
  }

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitUntilSettled(phone);
}
