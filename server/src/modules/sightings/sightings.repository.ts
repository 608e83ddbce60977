import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { paginateByTime } from '../../db/pagination.js';
import { createPhotoResponse } from '../media/photo-urls.js';
import { selectPhotos } from '../media/photos.service.js';
import { isSightingReadable } from '../visibility/visibility.js';
import type { Sighting } from './sightings.schemas.js';

function selectReadableSightings(database: Database, viewerId: string) {
  return database
    .selectFrom('sightings')
    .innerJoin('lost_pets', 'lost_pets.id', 'sightings.lost_pet_id')
    .innerJoin('users', 'users.id', 'sightings.reporter_id')
    .select(['sightings.id', 'lost_pet_id', 'reporter_id', 'sightings.lat', 'sightings.lng'])
    .select(['note', 'sightings.observed_at', 'sightings.created_at'])
    .select(['first_name', selectPhotos('sighting').as('photos')])
    .where(isSightingReadable(viewerId));
}

type SightingRow = Awaited<
  ReturnType<ReturnType<typeof selectReadableSightings>['execute']>
>[number];

function createSightingResponse(context: AppContext, row: SightingRow): Sighting {
  return {
    id: row.id,
    lost_pet_id: row.lost_pet_id,
    reporter: { id: row.reporter_id, first_name: row.first_name },
    lat: row.lat,
    lng: row.lng,
    note: row.note,
    photos: row.photos.map((photo) => createPhotoResponse(context, photo)),
    observed_at: row.observed_at.toISOString(),
    created_at: row.created_at.toISOString(),
  };
}

export async function findSighting(context: AppContext, sightingId: string, viewerId: string) {
  const row = await selectReadableSightings(context.database, viewerId)
    .where('sightings.id', '=', sightingId)
    .executeTakeFirst();
  return row && createSightingResponse(context, row);
}

export async function listSightingPage(
  context: AppContext,
  lostPetId: string,
  viewerId: string,
  cursor: string | undefined,
) {
  const { rows, next_cursor } = await paginateByTime(
    selectReadableSightings(context.database, viewerId).where('lost_pet_id', '=', lostPetId),
    { cursor, timeColumn: 'sightings.observed_at', idColumn: 'sightings.id' },
  );
  return { items: rows.map((row) => createSightingResponse(context, row)), next_cursor };
}

export async function listSightingReporterIds(database: Database, lostPetId: string) {
  const rows = await database
    .selectFrom('sightings')
    .select('reporter_id')
    .distinct()
    .where('lost_pet_id', '=', lostPetId)
    .where('status', '=', 'visible')
    .execute();
  return rows.map((row) => row.reporter_id);
}
