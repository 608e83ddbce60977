import { addMilliseconds, DAY_MS } from '../../clock.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { deleteMediaFiles } from './media-files.js';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;
const DELETION_BATCH_SIZE = 25;
/** Bounds one run well below the age at which a job's lock counts as abandoned. */
const MAX_BATCHES_PER_RUN = 200;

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

/** A trigger on `photos` fills `media_deletions`. A key stays there until its files are gone. */
export const deleteMediaFilesJob = definePeriodicJob({
  name: 'delete_media_files',
  schedule: '* * * * *',
  async run({ database, mediaStore }) {
    for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
      const rows = await database
        .selectFrom('media_deletions')
        .select('storage_key')
        .limit(DELETION_BATCH_SIZE)
        .execute();
      const storageKeys = rows.map((row) => row.storage_key);
      if (storageKeys.length === 0) return;
      await Promise.all(storageKeys.map((storageKey) => deleteMediaFiles(mediaStore, storageKey)));
      await database
        .deleteFrom('media_deletions')
        .where('storage_key', 'in', storageKeys)
        .execute();
    }
  },
});
