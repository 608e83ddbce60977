import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';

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

/** A subquery for the ordered photos of the enclosing query's report, notice or sighting. */
export function selectPhotos(parentType: PhotoParentType) {
  return sql<{ id: string; storage_key: string }[]>`(
    SELECT coalesce(
      json_agg(json_build_object('id', id, 'storage_key', storage_key) ORDER BY position), '[]')
    FROM photos WHERE ${sql.ref(`${parentType}_id`)} = ${sql.ref(`${parentType}s.id`)})`;
}
