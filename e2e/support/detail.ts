import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import type { CreateSightingRequest, LostPet, MapItem, Report } from '@/types/api.types';
import type { TestUser } from './test-user';

export const LONGEST_NAME = 'Maximiliana Guadalupe de los Ángeles Wolfeschlegel';
export const MIXED_SCRIPT_TEXT = 'رأيت الكلب قرب المخبز قبل عشر دقائق 🐕‍🦺❤️ وسأعود مع الماء';

/** Clears the top bar of a detail screen. */
const SCROLL_MARGIN = '130px';

export function repeatText(text: string, length: number): string {
  return `${''.padEnd(length - 1, text)}.`;
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView({ block: 'start' });
  }, SCROLL_MARGIN);
}

/** The device state that opens a report or notice at launch, as a tapped notification does. */
export function createLaunchTap({ kind, id }: MapItem) {
  return {
    launchTap: { id: randomUUID(), type: `${kind}_nearby`, subject_type: kind, subject_id: id },
  };
}

export function addNote(author: TestUser, report: Report, body: string) {
  return author.request('post', `/reports/${report.id}/notes`, { client_uuid: randomUUID(), body });
}

export function addSighting(
  reporter: TestUser,
  { id, lat, lng }: LostPet,
  fields: Partial<CreateSightingRequest> = {},
) {
  const defaults = { client_uuid: randomUUID(), lost_pet_id: id, lat, lng, note: 'By the bakery' };
  return reporter.request('post', '/sightings', { ...defaults, ...fields });
}
