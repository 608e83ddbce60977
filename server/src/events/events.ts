import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import type { Coordinate } from '../db/geography.js';
import type { MapItemKind, Pin } from '../modules/map/map.schemas.js';
import type { PushMessage } from '../modules/notifications/notifications.schemas.js';

export const EVENT_CHANNEL = 'pawflare_events';

export interface ItemChangedEvent {
  type: 'item_changed';
  kind: MapItemKind;
  id: string;
  ownerId: string;
  /** The item's position and, after a move, its previous one. Empty to reach no map stream. */
  positions: Coordinate[];
  /** `null` when the item is not on the map. */
  pin: Pin | null;
}

export interface PushEvent {
  type: 'push';
  userIds: string[];
  message: PushMessage;
}

/** What server processes tell each other. As JSON, an event must be under 8,000 bytes. */
export type PublishedEvent =
  ItemChangedEvent | PushEvent | { type: 'account_changed'; userId: string };

/** With a transaction as `database`, listeners receive the events when it commits. */
export async function publishEvents(database: Database, events: PublishedEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`
    SELECT pg_notify(${EVENT_CHANNEL}, event::text)
    FROM json_array_elements(${JSON.stringify(events)}::json) AS event
  `.execute(database);
}
