import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.js';
import { createGeographyPoint } from '../../db/geography.js';
import type { Language } from '../../http/common.schemas.js';
import { hasNoBlockBetween } from '../visibility/visibility.js';
import type { NotificationEvent } from './notification-events.js';

const MAX_ALERT_RADIUS_METERS = 5000;

export interface RecipientDevice {
  user_id: string;
  push_token: string;
  language: Language;
}

export function canBeNotified(actorId: string | null, userColumn: string) {
  const userId = sql.ref(userColumn);
  const isActive = sql<SqlBool>`${userId} NOT IN (SELECT id FROM users WHERE suspended)`;
  if (actorId === null) return isActive;
  return sql<SqlBool>`${isActive} AND ${userId} <> ${actorId} AND ${hasNoBlockBetween(actorId, userColumn)}`;
}

function selectDevices(database: Database, event: NotificationEvent) {
  return database
    .selectFrom('devices')
    .select(['devices.user_id', 'push_token', 'language'])
    .where(canBeNotified(event.actor_id, 'devices.user_id'));
}

function matchesAlertPreferences({ type, need }: NotificationEvent) {
  if (type === 'lost_pet_nearby') return sql<SqlBool>`lost_pet_alerts_on`;
  if (type === 'emergency_nearby') return sql<SqlBool>`true`;
  return sql<SqlBool>`${need} = ANY(alert_need_types)`;
}

export async function listNearbyDevices(
  database: Database,
  event: NotificationEvent,
): Promise<RecipientDevice[]> {
  const { lat, lng } = event;
  if (lat === null || lng === null) return [];
  // use_spheroid=false selects the haversine distance.
  const isWithin = (radiusMeters: unknown) => sql<SqlBool>`ST_DWithin(
    geography(ST_MakePoint(last_lng, last_lat)), ${createGeographyPoint({ lat, lng })},
    ${radiusMeters}, false)`;
  const maxRadius = sql.lit(MAX_ALERT_RADIUS_METERS);
  return (
    selectDevices(database, event)
      .where(sql<SqlBool>`alerts_on`)
      // Only a constant radius can use the index.
      .where(isWithin(maxRadius))
      .where(
        sql<SqlBool>`(alert_radius_meters = ${maxRadius} OR ${isWithin(sql`alert_radius_meters`)})`,
      )
      .where(matchesAlertPreferences(event))
      .execute()
  );
}

/** The devices of the users who have `event` in their inbox, optionally only `pushTokens`. */
export function listInboxDevices(
  database: Database,
  event: NotificationEvent,
  pushTokens?: string[],
): Promise<RecipientDevice[]> {
  return selectDevices(database, event)
    .innerJoin('notifications', 'notifications.user_id', 'devices.user_id')
    .where('event_id', '=', event.id)
    .$if(pushTokens !== undefined, (query) =>
      query.where('push_token', '=', sql<string>`ANY(${pushTokens})`),
    )
    .execute();
}

/** Skips users who already have the row, and those deleted since they were selected. */
export async function addToInboxes(
  database: Database,
  event: NotificationEvent,
  userIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO notifications (event_id, created_at, user_id)
    SELECT ${event.id}, ${event.created_at}, id FROM users WHERE id = ANY(${userIds})
    ON CONFLICT DO NOTHING
  `.execute(database);
}
