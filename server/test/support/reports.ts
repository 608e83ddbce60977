import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { AppContext } from '../../src/context.js';
import type { LostPets, Reports } from '../../src/db/database.generated.js';
import type { Coordinate } from '../../src/db/geography.js';
import type { CreateReportRequest, Report } from '../../src/modules/reports/reports.schemas.js';
import { uploadPhoto } from './photos.js';
import type { TestUser } from './test-user.js';

const EARTH_RADIUS_METERS = 6_371_008.8;

export const CENTER = { lat: -34.9, lng: -56.16 };
/** Contains CENTER. */
export const CITY_BBOX = '-56.3,-35,-56,-34.8';

export function offsetNorth({ lat, lng }: Coordinate, meters: number): Coordinate {
  return { lat: lat + ((meters / EARTH_RADIUS_METERS) * 180) / Math.PI, lng };
}

/** A valid body for `POST /reports`, with one uploaded photo unless `storage_keys` is given. */
export async function createReportRequest(
  user: TestUser,
  overrides: Partial<CreateReportRequest> = {},
): Promise<CreateReportRequest> {
  return {
    client_uuid: randomUUID(),
    need: 'health',
    description: 'Limping dog by the bus stop',
    is_emergency: false,
    ...CENTER,
    storage_keys: overrides.storage_keys ?? [await uploadPhoto(user)],
    ...overrides,
  };
}

export async function postReport(
  user: TestUser,
  overrides: Partial<CreateReportRequest> = {},
): Promise<Report> {
  const request = await createReportRequest(user, overrides);
  return (await user.post('/reports').send(request).expect(201)).body as Report;
}

/** Inserts rows directly: no photos, points, alerts, events or rate limit. Returns their ids. */
export async function insertReports(
  { context }: { context: AppContext },
  owner: { id: string },
  overridesList: Partial<Insertable<Reports>>[],
): Promise<string[]> {
  const now = context.clock.now();
  const rows = overridesList.map((overrides) => ({
    id: randomUUID(),
    owner_id: owner.id,
    client_uuid: randomUUID(),
    need: 'health' as const,
    description: 'Limping dog by the bus stop',
    is_emergency: false,
    ...CENTER,
    observed_at: now,
    created_at: now,
    last_activity_at: now,
    ...overrides,
  }));
  await context.database.insertInto('reports').values(rows).execute();
  return rows.map((row) => row.id);
}

/** The counterpart of `insertReports` for notices. */
export async function insertLostPets(
  { context }: { context: AppContext },
  owner: { id: string },
  overridesList: Partial<Insertable<LostPets>>[],
): Promise<string[]> {
  const now = context.clock.now();
  const rows = overridesList.map((overrides) => ({
    id: randomUUID(),
    owner_id: owner.id,
    client_uuid: randomUUID(),
    name: 'Mishi',
    species: 'Cat',
    description: 'Grey tabby with a red collar',
    contact_note: 'Ask at the bakery',
    ...CENTER,
    observed_at: now,
    created_at: now,
    ...overrides,
  }));
  await context.database.insertInto('lost_pets').values(rows).execute();
  return rows.map((row) => row.id);
}
