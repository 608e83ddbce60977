import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { paginateByTime } from '../../db/pagination.js';
import { matchAnyId } from '../../db/prepared-pool.js';
import { createPhotoResponse } from '../media/photo-urls.js';
import { selectPhotos } from '../media/photos.service.js';
import { isLostPetReadable, isSightingReadable } from '../visibility/visibility.js';
import type { LostPet, LostPetCard } from './lost-pets.schemas.js';

function selectReadableLostPets(database: Database, viewerId: string) {
  const sightingCount = sql<number>`(
    SELECT count(*)::integer FROM sightings
    WHERE lost_pet_id = lost_pets.id AND ${isSightingReadable(viewerId)})`;
  return database
    .selectFrom('lost_pets')
    .innerJoin('users', 'users.id', 'lost_pets.owner_id')
    .select(['lost_pets.id', 'owner_id', 'name', 'species', 'description', 'contact_note'])
    .select([
      'lat',
      'lng',
      'status',
      'was_found',
      'observed_at',
      'lost_pets.created_at',
      'edited_at',
    ])
    .select([
      'first_name',
      sightingCount.as('sighting_count'),
      selectPhotos('lost_pet').as('photos'),
    ])
    .where(isLostPetReadable(viewerId));
}

type LostPetRow = Awaited<ReturnType<ReturnType<typeof selectReadableLostPets>['execute']>>[number];

function createLostPetCard(context: AppContext, row: LostPetRow): LostPetCard {
  return {
    kind: 'lost_pet',
    id: row.id,
    owner: { id: row.owner_id, first_name: row.first_name },
    name: row.name,
    species: row.species,
    description: row.description,
    lat: row.lat,
    lng: row.lng,
    status: row.status,
    was_found: row.was_found,
    photos: row.photos.map((photo) => createPhotoResponse(context, photo)),
    sighting_count: row.sighting_count,
    observed_at: row.observed_at.toISOString(),
    created_at: row.created_at.toISOString(),
    edited_at: row.edited_at?.toISOString() ?? null,
  };
}

/** The cards of those `ids` that `viewerId` may read, in any order. */
export async function listLostPetCards(
  context: AppContext,
  viewerId: string,
  ids: readonly string[],
): Promise<LostPetCard[]> {
  if (ids.length === 0) return [];
  const rows = await selectReadableLostPets(context.database, viewerId)
    .where('lost_pets.id', '=', matchAnyId(ids))
    .execute();
  return rows.map((row) => createLostPetCard(context, row));
}

export async function listOwnLostPetCards(
  context: AppContext,
  ownerId: string,
  cursor: string | undefined,
) {
  const { rows, next_cursor } = await paginateByTime(
    selectReadableLostPets(context.database, ownerId).where('owner_id', '=', ownerId),
    { cursor, timeColumn: 'lost_pets.created_at', idColumn: 'lost_pets.id' },
  );
  return { items: rows.map((row) => createLostPetCard(context, row)), next_cursor };
}

export async function findLostPet(
  context: AppContext,
  viewerId: string,
  lostPetId: string,
): Promise<LostPet | undefined> {
  const row = await selectReadableLostPets(context.database, viewerId)
    .where('lost_pets.id', '=', lostPetId)
    .executeTakeFirst();
  if (!row) return undefined;
  return { ...createLostPetCard(context, row), contact_note: row.contact_note };
}
