import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { MAX_RUN_DURATION_MS } from '../../jobs/process-in-batches.js';
import { deleteMediaFiles } from './media-files.js';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;
const DELETION_BATCH_SIZE = 25;

export const purgeUnattachedPhotosJob = definePeriodicJob({
  name: 'purge_unattached_photos',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('photos')
      .where('position', 'is', null)
      .where('created_at', '<=', addMilliseconds(clock.now(), -UNATTACHED_PHOTO_LIFETIME_MS))
      .execute();
  },
});

async function listQueuedKeys(database: Database, afterKey: string): Promise<string[]> {
  const rows = await database
    .selectFrom('media_deletions')
    .select('storage_key')
    .where('storage_key', '>', afterKey)
    .orderBy('storage_key')
    .limit(DELETION_BATCH_SIZE)
    .execute();
  return rows.map((row) => row.storage_key);
}

/** A trigger on `photos` fills `media_deletions`. A key stays there until its files are gone. */
export const deleteMediaFilesJob = definePeriodicJob({
  name: 'delete_media_files',
  schedule: '* * * * *',
  async run({ database, mediaStore }) {
    const deadline = performance.now() + MAX_RUN_DURATION_MS;
    const errors: unknown[] = [];
    // The cursor passes over a key whose deletion fails, so that it does not block the others.
    let lastKey: string | undefined = '';
    while (lastKey !== undefined && performance.now() < deadline) {
      const storageKeys = await listQueuedKeys(database, lastKey);
      const deletedKeys: string[] = [];
      await Promise.all(
        storageKeys.map((storageKey) =>
          deleteMediaFiles(mediaStore, storageKey).then(
            () => deletedKeys.push(storageKey),
            (error: unknown) => errors.push(error),
          ),
        ),
      );
      await database
        .deleteFrom('media_deletions')
        .where('storage_key', '=', sql<string>`ANY(${deletedKeys})`)
        .execute();
      lastKey = storageKeys.at(-1);
    }
    if (errors.length > 0) throw errors[0];
  },
});
