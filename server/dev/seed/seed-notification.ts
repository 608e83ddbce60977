import type { Insertable } from 'kysely';
import type { NotificationEvents } from '../../src/db/database.generated.js';
import type { DemoUserKey } from './demo-users.js';
import type { DemoAction } from './demo.types.js';
import { getPastTime, type Seeder } from './seeder.js';

const MAX_UNREAD_AGE_MINUTES = 25;

type EventFields = Omit<Insertable<NotificationEvents>, 'actor_id' | 'created_at'>;

/** Fills inboxes without sending a push message. Only recent notifications are unread. */
export async function seedNotification(
  { context, transaction, userIds }: Seeder,
  action: Pick<DemoAction, 'ageMinutes'> & Partial<DemoAction>,
  recipients: DemoUserKey[],
  fields: EventFields,
): Promise<void> {
  const otherUsers = recipients.filter((recipient) => recipient !== action.user);
  if (otherUsers.length === 0) return;
  const createdAt = getPastTime(context, action.ageMinutes);
  const event = await transaction
    .insertInto('notification_events')
    .values({ ...fields, actor_id: action.user && userIds[action.user], created_at: createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('notifications')
    .values(
      otherUsers.map((recipient) => ({
        event_id: event.id,
        created_at: createdAt,
        user_id: userIds[recipient],
        read_at: action.ageMinutes > MAX_UNREAD_AGE_MINUTES ? createdAt : null,
      })),
    )
    .execute();
}
