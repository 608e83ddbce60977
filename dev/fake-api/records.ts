import { randomUUID } from 'node:crypto';
import type { LostPet, Notification, Photo, Report, Sighting, User } from '@/types/api.types';
import { DEMO_POSITION } from '../fakes/fake-device';

const getTimestamp = () => new Date().toISOString();

export function createUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    first_name: 'Camila',
    last_name: 'Silva',
    role: 'user',
    suspended: false,
    points: 0,
    help_count: 0,
    report_count: 0,
    badges: [],
    badge_progress: [],
    created_at: getTimestamp(),
    ...overrides,
  };
}

export function createPhoto(storageKey: string = randomUUID()): Photo {
  return {
    id: randomUUID(),
    storage_key: storageKey,
    url: `/media/${storageKey}`,
    thumbnail_url: `/media/${storageKey}?size=thumbnail`,
  };
}

function createCommonFields() {
  const timestamp = getTimestamp();
  return { id: randomUUID(), ...DEMO_POSITION, observed_at: timestamp, created_at: timestamp };
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    ...createCommonFields(),
    kind: 'report',
    owner: { id: randomUUID(), first_name: 'Mateo' },
    need: 'health',
    description: 'Young cat that cannot use a back leg',
    is_emergency: false,
    status: 'open',
    photos: [createPhoto()],
    note_count: 0,
    responders: [],
    helper: null,
    edited_at: null,
    helped_at: null,
    expires_at: null,
    hotline: { name: 'Municipal hotline', phone: '+15550100' },
    claims: [],
    is_following: false,
    is_muted: false,
    ...overrides,
  };
}

export function createLostPet(overrides: Partial<LostPet> = {}): LostPet {
  return {
    ...createCommonFields(),
    kind: 'lost_pet',
    owner: { id: randomUUID(), first_name: 'Mateo' },
    name: 'Luna',
    species: 'Dog',
    description: 'Brown terrier with a red collar',
    contact_note: 'Call 099 000 000',
    status: 'active',
    was_found: null,
    photos: [createPhoto()],
    sighting_count: 0,
    edited_at: null,
    ...overrides,
  };
}

export function createSighting(overrides: Partial<Sighting> = {}): Sighting {
  return {
    ...createCommonFields(),
    lost_pet_id: randomUUID(),
    reporter: { id: randomUUID(), first_name: 'Mateo' },
    note: 'Crossing the park towards the lake',
    photos: [],
    ...overrides,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'report_nearby',
    subject_type: 'report',
    subject_id: randomUUID(),
    title: 'An animal needs help nearby',
    body: 'Young cat that cannot use a back leg',
    is_stale: false,
    created_at: getTimestamp(),
    read_at: null,
    ...overrides,
  };
}
