import { randomUUID } from 'node:crypto';
import type { LeaderboardRow, ModerationCase, Place } from '@/types/api.types';
import { offsetCoordinate } from '@/utils/geo';
import { DEMO_POSITION } from '../fakes/fake-device';

const DAY_MS = 24 * 60 * 60_000;

/** A vet that lies `northMeters` north of the fake device's position. */
export function createPlace(northMeters: number, overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    kind: 'vet',
    name: 'Elm Vet',
    ...offsetCoordinate(DEMO_POSITION, northMeters, 0),
    phone: '+59824000000',
    address: null,
    opening_hours: null,
    distance_meters: Math.abs(northMeters),
    ...overrides,
  };
}

export function createLeaderboardRow(
  rank: number,
  overrides: Partial<LeaderboardRow> = {},
): LeaderboardRow {
  return {
    user_id: randomUUID(),
    rank,
    display_name: `Helper${rank} H.`,
    points: 5,
    badges: [],
    ...overrides,
  };
}

export function createModerationCase(overrides: Partial<ModerationCase> = {}): ModerationCase {
  return {
    id: randomUUID(),
    target_type: 'note',
    target_id: randomUUID(),
    target_text: 'Cheap puppies for sale',
    target_status: 'visible',
    photos: [],
    author: { id: randomUUID(), display_name: 'Bruno T.', suspended: false },
    flags: [{ reason: 'spam', comment: null }],
    state: 'open',
    actions: [],
    created_at: new Date().toISOString(),
    due_at: new Date(Date.now() + DAY_MS).toISOString(),
    ...overrides,
  };
}
