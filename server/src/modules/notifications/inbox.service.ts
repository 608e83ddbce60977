import { sql, type SqlBool } from 'kysely';
import { addMilliseconds } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { paginateByTime } from '../../db/pagination.js';
import type { Language } from '../../http/common.schemas.js';
import { isNotBlockedBy } from '../visibility/visibility.js';
import { selectNotificationEvents } from './notification-events.js';
import { createMessage } from './notification-messages.js';
import { INBOX_RETENTION_MS } from './notifications.jobs.js';
import { MAX_UNREAD_COUNT, type Notification } from './notifications.schemas.js';

function selectInbox({ database, clock }: AppContext, userId: string) {
  const now = clock.now();
  const isAbsentOrNotBlocked = (userColumn: string) =>
    sql<SqlBool>`(${sql.ref(userColumn)} IS NULL OR ${isNotBlockedBy(userId, userColumn)})`;
  return selectNotificationEvents(database, now)
    .innerJoin('notifications', 'notifications.event_id', 'events.id')
    .select('notifications.read_at')
    .where('notifications.user_id', '=', userId)
    .where('notifications.created_at', '>', addMilliseconds(now, -INBOX_RETENTION_MS))
    .where(isAbsentOrNotBlocked('events.actor_id'))
    .where(isAbsentOrNotBlocked('reports.owner_id'))
    .where(isAbsentOrNotBlocked('lost_pets.owner_id'));
}

export async function listInbox(
  context: AppContext,
  userId: string,
  { cursor, language }: { cursor: string | undefined; language: Language },
) {
  const inbox = selectInbox(context, userId);
  const unreadRows = inbox
    .clearSelect()
    .select('events.id')
    .where('notifications.read_at', 'is', null)
    .limit(sql.lit(MAX_UNREAD_COUNT));
  const [page, { unread_count }] = await Promise.all([
    paginateByTime(inbox, {
      cursor,
      timeColumn: 'notifications.created_at',
      idColumn: 'notifications.event_id',
    }),
    context.database
      .selectFrom(unreadRows.as('unread'))
      .select(sql<number>`count(*)::integer`.as('unread_count'))
      .executeTakeFirstOrThrow(),
  ]);
  const items = page.rows.map((row): Notification => ({
    ...createMessage(row, language),
    is_stale: row.is_stale,
    created_at: row.created_at.toISOString(),
    read_at: row.read_at?.toISOString() ?? null,
  }));
  return { items, next_cursor: page.next_cursor, unread_count };
}

/** Without `eventIds`, marks the whole inbox. */
export async function markInboxRead(
  { database, clock }: AppContext,
  userId: string,
  eventIds: string[] | undefined,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ read_at: clock.now() })
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .$if(eventIds !== undefined, (query) =>
      query.where('event_id', '=', sql<string>`ANY(${eventIds})`),
    )
    .execute();
}
