import { randomUUID } from 'node:crypto';
import type {
  Hotline,
  LostPet,
  Notification,
  ProblemCode,
  PutDeviceRequest,
  Report,
  Session,
  Sighting,
  User,
} from '@/types/api.types';

/** Throw it from a handler to send a problem document. */
export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`Fake problem ${code} with status ${status}`);
  }
}

/** The stored records. Tests read and change them directly. */
export class FakeState {
  users: User[] = [];
  reports: Report[] = [];
  lostPets: LostPet[] = [];
  sightings: Sighting[] = [];
  notifications: Notification[] = [];
  hotline: Hotline = { name: 'Municipal hotline', phone: '+15550100' };
  readonly devicesById = new Map<string, PutDeviceRequest>();
  /** The file name of each upload, by `storage_key`. */
  readonly uploads = new Map<string, string>();
  readonly recordIdsByClientUuid = new Map<string, string>();
  /** Clearing this map expires every access token. */
  readonly userIdsByAccessToken = new Map<string, string>();
  readonly userIdsByRefreshToken = new Map<string, string>();

  /** Stores `user`, if it is new, and issues tokens for it. */
  createSession(user: User): Session {
    if (!this.users.includes(user)) this.users.push(user);
    const session = { access_token: randomUUID(), refresh_token: randomUUID(), user };
    this.userIdsByAccessToken.set(session.access_token, user.id);
    this.userIdsByRefreshToken.set(session.refresh_token, user.id);
    return session;
  }
}

export function findRecord<TRecord extends { id: string }>(
  records: TRecord[],
  id: string | undefined,
  problem = new FakeProblem(404, 'not_found'),
): TRecord {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw problem;
  return record;
}

export function createList<TItem>(items: TItem[]) {
  return { items, next_cursor: null };
}
