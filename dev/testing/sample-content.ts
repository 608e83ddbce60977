import type { ModerationCase, PolicyDocument, User } from '@/types/api.types';
import { DEMO_POSITION } from '../fakes/fake-device';
import {
  createList,
  createLostPet,
  createNotification,
  createPhoto,
  createReport,
  createSighting,
  type FakeApi,
} from '../fake-api';

const NEIGHBOR = { id: 'neighbor', first_name: 'Bruno' };
const POLICY: PolicyDocument = {
  title: 'Policy',
  sections: [{ heading: 'Be kind', body: 'Always.' }],
};

function createModerationCase(createdAt: string): ModerationCase {
  return {
    id: 'case',
    target_type: 'report',
    target_id: 'flagged-report',
    target_text: 'Cheap puppies for sale',
    target_status: 'visible',
    photos: [createPhoto()],
    author: { id: NEIGHBOR.id, display_name: 'Bruno T.', suspended: false },
    flags: [{ reason: 'spam', comment: null }],
    state: 'open',
    actions: [],
    created_at: createdAt,
    due_at: createdAt,
  };
}

/** Gives every list and detail screen something to show to `user`. */
export function addSampleContent(api: FakeApi, user: User) {
  const created_at = new Date().toISOString();
  const owner = { id: user.id, first_name: user.first_name };
  const common = { ...DEMO_POSITION, photos: [createPhoto(), createPhoto()] };
  const report = createReport({ ...common, owner: NEIGHBOR, is_emergency: true });
  const ownReport = createReport({ ...common, owner });
  const lostPet = createLostPet({ ...common, owner: NEIGHBOR });
  const ownLostPet = createLostPet({ ...common, owner });
  const rows = [NEIGHBOR.id, 'second', 'third', user.id].map((user_id, index) => ({
    user_id,
    rank: index + 1,
    display_name: 'Bruno T.',
    points: 50 - index,
    badges: ['first_report' as const],
  }));

  api.state.reports.push(report, ownReport);
  api.state.lostPets.push(lostPet, ownLostPet);
  api.state.sightings.push(createSighting({ ...common, lost_pet_id: ownLostPet.id }));
  api.state.notifications.push(createNotification());
  api.handle('get', '/about', () => ({
    support_email: 'help@example.com',
    is_password_reset_available: true,
    privacy: POLICY,
    rules: POLICY,
  }));
  api.handle('get', '/blocks', () =>
    createList([{ blocked_id: 'blocked', first_name: 'Diego', created_at }]),
  );
  api.handle('get', '/cities', () =>
    createList([{ id: 1, name: 'Montevideo', country_code: 'UY', ...DEMO_POSITION }]),
  );
  api.handle('get', '/flags', () => ({
    ...createList([createModerationCase(created_at)]),
    open_count: 1,
  }));
  api.handle('get', '/leaderboard', () => ({ ...createList(rows), me: rows.at(-1) ?? null }));
  api.handle('get', '/places', () =>
    createList([
      {
        id: 'vet',
        kind: 'vet' as const,
        name: 'Elm Vet',
        phone: '+59820000000',
        address: null,
        opening_hours: null,
        distance_meters: 450,
        ...DEMO_POSITION,
      },
    ]),
  );
  api.handle('get', '/reports/{id}/notes', () =>
    createList([
      { id: 'note', report_id: report.id, author: NEIGHBOR, body: 'On my way', created_at },
    ]),
  );

  return { report, ownReport, lostPet, ownLostPet };
}
