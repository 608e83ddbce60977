import { randomUUID } from 'node:crypto';
import { act, screen, userEvent } from '@testing-library/react-native';
import type { HelpClaim, Note } from '@/types/api.types';
import type { FakeApi } from '../fake-api';
import { waitUntil } from '../fake-api/wait-until';

export function createNote(overrides: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    report_id: randomUUID(),
    author: { id: randomUUID(), first_name: 'Bruno' },
    body: 'Bringing a carrier',
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function createClaim(overrides: Partial<HelpClaim> = {}): HelpClaim {
  return {
    id: randomUUID(),
    report_id: randomUUID(),
    helper: { id: randomUUID(), first_name: 'Bruno' },
    method: 'owner_request',
    state: 'pending',
    points: 15,
    created_at: new Date().toISOString(),
    expires_at: new Date(Date.now() + 48 * 3_600_000).toISOString(),
    ...overrides,
  };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findButton(name));
}

/** Tells the open detail screen that its report or notice has changed. */
export function emitItemChange(api: FakeApi, kind: 'report' | 'lost_pet'): Promise<void> {
  const path = kind === 'report' ? '/reports/{id}/stream' : '/lostpets/{id}/stream';
  return act(async () => {
    await waitUntil(() => api.getOpenStreams(path).length > 0);
    api.emitEvent(path, { event: `${kind}_changed`, data: {} });
  });
}
