import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import type { Photo } from './media.schemas.js';
import { createPhotoResponse } from './photo-urls.js';

export type PhotoParentType = 'report' | 'lost_pet' | 'sighting';

interface ParentPhotos {
  parentType: PhotoParentType;
  parentId: string;
  uploaderId: string;
  storageKeys: readonly string[];
}

/** Attaches unattached uploads of `uploaderId` in order, or throws `media_not_found`. */
export async function attachPhotos(transaction: Database, photos: ParentPhotos): Promise<void> {
  for (const [index, storageKey] of photos.storageKeys.entries()) {
    const { numUpdatedRows } = await transaction
      .updateTable('photos')
      .set({ [`${photos.parentType}_id`]: photos.parentId, position: index + 1 })
      .where('storage_key', '=', storageKey)
      .where('uploader_id', '=', photos.uploaderId)
      .where('position', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new ProblemError(
        'media_not_found',
        `storage_keys[${index}] is not an unattached upload of the caller`,
      );
    }
  }
}

/** `storageKeys` lists kept photos and new uploads in order. The parent's others are deleted. */
export async function replacePhotos(transaction: Database, photos: ParentPhotos): Promise<void> {
  const parentColumn = `${photos.parentType}_id` as const;
  const detachedPhotos = await transaction
    .updateTable('photos')
    .set({ [parentColumn]: null, position: null })
    .where(parentColumn, '=', photos.parentId)
    .returning('storage_key')
    .execute();
  await attachPhotos(transaction, photos);

  const removedKeys = detachedPhotos
    .map((photo) => photo.storage_key)
    .filter((storageKey) => !photos.storageKeys.includes(storageKey));
  if (removedKeys.length === 0) return;
  await transaction.deleteFrom('photos').where('storage_key', 'in', removedKeys).execute();
}

/** Ordered photos of several parents, in one query. A parent without photos has no entry. */
export async function listPhotosByParent(
  context: AppContext,
  parentType: PhotoParentType,
  parentIds: readonly string[],
): Promise<Map<string, Photo[]>> {
  const photosByParentId = new Map<string, Photo[]>();
  if (parentIds.length === 0) return photosByParentId;
  const parentColumn = `${parentType}_id` as const;
  const rows = await context.database
    .selectFrom('photos')
    .select((eb) => ['id', 'storage_key', eb.ref(parentColumn).$notNull().as('parent_id')])
    .where(parentColumn, '=', sql<string>`ANY(${parentIds})`)
    .orderBy('position')
    .execute();
  for (const row of rows) {
    const earlierPhotos = photosByParentId.get(row.parent_id) ?? [];
    photosByParentId.set(row.parent_id, [...earlierPhotos, createPhotoResponse(context, row)]);
  }
  return photosByParentId;
}

export async function listPhotos(
  context: AppContext,
  parentType: PhotoParentType,
  parentId: string,
): Promise<Photo[]> {
  const photosByParentId = await listPhotosByParent(context, parentType, [parentId]);
  return photosByParentId.get(parentId) ?? [];
}
