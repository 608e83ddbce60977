import { expect, type Page } from '@playwright/test';
import type { CreateFlagRequest, FlagTargetType } from '@/types/api.types';
import type { Phone } from './phone';
import { scene } from './scenes';
import type { TestUser } from './test-user';
import { t } from './translation';

/** For screens that never show the map, which would otherwise keep rendering behind them. */
export const sceneWithoutMap = scene.extend({
  openPhone: ({ openPhone }, use) =>
    use((user, options) => openPhone(user, { isMapAvailable: false, ...options })),
});

export function openTab(page: Page, tab: 'Map' | 'Help' | 'Leaderboard' | 'Profile') {
  return page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
}

/** Opens the screen whose heading is the `title` of a Profile row. */
export async function openProfileRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function addFlag(
  flagger: TestUser,
  targetType: FlagTargetType,
  target: { id: string },
  fields: Partial<CreateFlagRequest> = {},
): Promise<{ id: string }> {
  const body = { target_type: targetType, target_id: target.id, reason: 'spam', ...fields };
  return flagger.request('post', '/flags', body);
}

/** Replaces the response, for data that would take hundreds of requests to arrange. */
export function stubResponse(phone: Phone, path: string, json: object): Promise<void> {
  return phone.interceptRequests(path, (route) => route.fulfill({ json }));
}

/** Scrolls the visible screen by `distance` points. */
export async function scrollScreen(page: Page, distance: number): Promise<void> {
  await page.evaluate((top) => {
    let element = document.elementFromPoint(8, innerHeight / 2);
    while (element && element.scrollHeight <= element.clientHeight + 1) {
      element = element.parentElement;
    }
    element?.scrollBy({ top });
  }, distance);
}
