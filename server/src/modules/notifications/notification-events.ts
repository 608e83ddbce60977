import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.js';
import { deriveReportStatus, isLostPetOnMap, isReportOnMap } from '../visibility/visibility.js';
import { ALERT_TYPES, type NotificationType, type PushData } from './notifications.schemas.js';

const IS_ALERT = sql<SqlBool>`events.type IN (${sql.join(ALERT_TYPES.map((type) => sql.lit(type)))})`;

/**
 * Events with the current content of their subjects. Text is never stored in an event, so an edit
 * updates it and hiding removes it. The two exempt types result from hiding and quote no content.
 */
export function selectNotificationEvents(database: Database, now: Date) {
  return database
    .selectFrom('notification_events as events')
    .leftJoin('users as actors', 'actors.id', 'events.actor_id')
    .leftJoin('reports', 'reports.id', 'events.report_id')
    .leftJoin('lost_pets', 'lost_pets.id', 'events.lost_pet_id')
    .leftJoin('notes', 'notes.id', 'events.note_id')
    .leftJoin('sightings', 'sightings.id', 'events.sighting_id')
    .select([
      'events.id',
      sql<NotificationType>`events.type`.as('type'),
      'events.actor_id',
      'events.created_at',
      'actors.first_name as actor_name',
      'reports.need',
      'lost_pets.name as pet_name',
      sql<PushData['subject_type']>`CASE
        WHEN events.report_id IS NOT NULL THEN 'report'
        WHEN events.lost_pet_id IS NOT NULL THEN 'lost_pet'
        ELSE 'flag' END`.as('subject_type'),
      sql<string>`coalesce(events.report_id, events.lost_pet_id, events.moderation_case_id)`.as(
        'subject_id',
      ),
      // An alert's recipients may read its item only while that is on the map.
      sql<string | null>`CASE WHEN NOT ${IS_ALERT} OR ${isReportOnMap(now)} OR ${isLostPetOnMap()}
        THEN coalesce(notes.body, sightings.note, reports.description, lost_pets.description)
        END`.as('text'),
      sql<number | null>`coalesce(reports.lat, lost_pets.lat)`.as('lat'),
      sql<number | null>`coalesce(reports.lng, lost_pets.lng)`.as('lng'),
      sql<boolean>`${IS_ALERT}
        AND (${deriveReportStatus(now)} = 'open' OR ${isLostPetOnMap()}) IS NOT TRUE`.as(
        'is_stale',
      ),
    ])
    .where(
      sql<SqlBool>`(events.type IN ('content_hidden', 'claim_cancelled')
        OR num_nonnulls(reports.hidden_at, lost_pets.hidden_at, notes.hidden_at, sightings.hidden_at) = 0)`,
    );
}

export type NotificationEvent = Awaited<
  ReturnType<ReturnType<typeof selectNotificationEvents>['executeTakeFirstOrThrow']>
>;

/** `undefined` once the event's subject is deleted or hidden, or its alert is stale. */
export async function findDeliverableEvent(
  database: Database,
  eventId: string,
  now: Date,
): Promise<NotificationEvent | undefined> {
  const event = await selectNotificationEvents(database, now)
    .where('events.id', '=', eventId)
    .executeTakeFirst();
  return event?.is_stale ? undefined : event;
}
