import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../jobs/job.js';
import { canBeNotified } from './recipients.js';
import { alertNearbyUsersJob, pushNotificationJob } from './notifications.jobs.js';
import type { AlertType, NotificationType } from './notifications.schemas.js';

type Subject = { reportId: string } | { lostPetId: string } | { moderationCaseId: string };

interface EventFields {
  type: NotificationType;
  /** `null` for the system and for moderation, whose actors stay anonymous. */
  actorId: string | null;
  reportId?: string;
  lostPetId?: string;
  moderationCaseId?: string;
  noteId?: string;
  sightingId?: string;
}

async function insertEvent(transaction: Database, fields: EventFields, now: Date): Promise<string> {
  const event = await transaction
    .insertInto('notification_events')
    .values({
      type: fields.type,
      actor_id: fields.actorId,
      report_id: fields.reportId,
      lost_pet_id: fields.lostPetId,
      moderation_case_id: fields.moderationCaseId,
      note_id: fields.noteId,
      sighting_id: fields.sightingId,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return event.id;
}

/**
 * Adds inbox rows now and sends the push after `transaction` commits. Skips the actor, suspended
 * users, and users with a block to or from the actor.
 */
export async function notifyUsers(
  context: AppContext,
  transaction: Database,
  notification: EventFields & Subject & { recipientIds: readonly string[] },
): Promise<void> {
  if (notification.recipientIds.length === 0) return;
  const recipients = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`ANY(${notification.recipientIds})`)
    .where(canBeNotified(notification.actorId, 'users.id'))
    // Skips an account that is being deleted: waiting for it could deadlock on the report's row.
    .forKeyShare()
    .skipLocked()
    .execute();
  if (recipients.length === 0) return;

  const now = context.clock.now();
  const eventId = await insertEvent(transaction, notification, now);
  await transaction
    .insertInto('notifications')
    .values(
      recipients.map((recipient) => ({
        event_id: eventId,
        user_id: recipient.id,
        created_at: now,
      })),
    )
    .execute();
  await enqueueJob(transaction, pushNotificationJob, { eventId });
}

/** A job selects the recipients after `transaction` commits. */
export async function alertNearbyUsers(
  context: AppContext,
  transaction: Database,
  alert: { type: AlertType; actorId: string } & ({ reportId: string } | { lostPetId: string }),
): Promise<void> {
  const eventId = await insertEvent(transaction, alert, context.clock.now());
  await enqueueJob(transaction, alertNearbyUsersJob, { eventId });
}
