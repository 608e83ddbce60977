// Foreign keys delete an item's notes, claims, sightings, notifications and photos with it.
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import { publishLostPetRemovals, publishReportRemovals } from '../../events/publish.js';
import { definePeriodicJob } from '../../jobs/job.js';
import { processInBatches } from '../../jobs/process-in-batches.js';

const CLOSED_ITEM_RETENTION_MS = DAY_MS;
const HIDDEN_CONTENT_RETENTION_MS = 30 * DAY_MS;

function isHiddenPastRetention(now: Date) {
  const cutoff = addMilliseconds(now, -HIDDEN_CONTENT_RETENTION_MS);
  return sql<boolean>`(status = 'hidden' AND hidden_at <= ${cutoff})`;
}

function isMapItemPastRetention(closedStatuses: readonly string[], now: Date) {
  const statuses = sql.join(closedStatuses.map((status) => sql.lit(status)));
  const cutoff = addMilliseconds(now, -CLOSED_ITEM_RETENTION_MS);
  return sql<boolean>`(status IN (${statuses}) AND closed_at <= ${cutoff} OR ${isHiddenPastRetention(now)})`;
}

export const deleteFinishedReportsJob = definePeriodicJob({
  name: 'delete_finished_reports',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    processInBatches(
      database,
      (transaction) =>
        transaction
          .selectFrom('reports')
          .select('id')
          .where(isMapItemPastRetention(['closed', 'withdrawn'], clock.now())),
      async (transaction, ids) => {
        await publishReportRemovals(transaction, ids);
        await transaction.deleteFrom('reports').where('id', 'in', ids).execute();
      },
    ),
});

export const deleteFinishedLostPetsJob = definePeriodicJob({
  name: 'delete_finished_lost_pets',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    processInBatches(
      database,
      (transaction) =>
        transaction
          .selectFrom('lost_pets')
          .select('id')
          .where(isMapItemPastRetention(['closed'], clock.now())),
      async (transaction, ids) => {
        await publishLostPetRemovals(transaction, ids);
        await transaction.deleteFrom('lost_pets').where('id', 'in', ids).execute();
      },
    ),
});

export const deleteHiddenNotesAndSightingsJob = definePeriodicJob({
  name: 'delete_hidden_notes_and_sightings',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('notes').where(isHiddenPastRetention(clock.now())).execute();
    await database.deleteFrom('sightings').where(isHiddenPastRetention(clock.now())).execute();
  },
});
