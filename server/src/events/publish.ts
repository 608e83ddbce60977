import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import type { Coordinate } from '../db/geography.js';
import {
  lostPetLayer,
  reportLayer,
  type LayerRow,
  type MapLayer,
} from '../modules/map/map-layers.js';
import { publishEvents, type ItemChangedEvent } from './events.js';

async function createItemEvents(
  transaction: Database,
  layer: MapLayer,
  ids: readonly string[],
  now: Date,
): Promise<ItemChangedEvent[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<LayerRow>`
    SELECT * FROM (${layer.selectRows(now)}) AS item WHERE id = ANY(${ids})
  `.execute(transaction);
  return rows.map(({ owner_id: ownerId, is_on_map: isOnMap, ...pin }) => ({
    type: 'item_changed',
    kind: pin.kind,
    id: pin.id,
    ownerId,
    positions: [{ lat: pin.lat, lng: pin.lng }],
    pin: isOnMap ? pin : null,
  }));
}

/**
 * Keeps the items' rows unchanged until commit, and returns their ids. It skips a row that another
 * transaction is writing: waiting could deadlock, and if that one changes the pin, it publishes it.
 */
async function tryLockItems(
  transaction: Database,
  layer: MapLayer,
  ids: readonly string[],
  now: Date,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM (${layer.selectRows(now)}) AS item WHERE id = ANY(${ids}) FOR SHARE SKIP LOCKED
  `.execute(transaction);
  return new Set(rows.map((row) => row.id));
}

function createChangePublisher(layer: MapLayer) {
  return async (
    context: Pick<AppContext, 'clock'>,
    transaction: Database,
    ids: readonly string[],
    previousPosition?: Coordinate,
  ): Promise<void> => {
    const now = context.clock.now();
    const lockedIds = await tryLockItems(transaction, layer, ids, now);
    const events = await createItemEvents(transaction, layer, ids, now);
    if (previousPosition) {
      const { lat, lng } = previousPosition;
      for (const event of events) event.positions.push({ lat, lng });
    }
    await publishEvents(
      transaction,
      events.map((event) =>
        lockedIds.has(event.id) ? event : { ...event, positions: [], pin: null },
      ),
    );
  };
}

function createRemovalPublisher(layer: MapLayer) {
  return async (transaction: Database, ids: readonly string[]): Promise<void> => {
    // The time only decides `pin`, which a removal discards.
    const events = await createItemEvents(transaction, layer, ids, new Date(0));
    await publishEvents(
      transaction,
      events.map((event) => ({ ...event, pin: null })),
    );
  };
}

/** Call after a write that changes the items' pins, cards or details. */
export const publishReportChanges = createChangePublisher(reportLayer);
export const publishLostPetChanges = createChangePublisher(lostPetLayer);

/** Call before deleting the rows. */
export const publishReportRemovals = createRemovalPublisher(reportLayer);
export const publishLostPetRemovals = createRemovalPublisher(lostPetLayer);

/** Call after a change to the user's blocks, suspension or sessions. */
export async function publishAccountChange(transaction: Database, userId: string): Promise<void> {
  await publishEvents(transaction, [{ type: 'account_changed', userId }]);
}

/** Call before deleting the user: closes their streams and removes their content from others'. */
export async function publishAccountDeletion(
  context: Pick<AppContext, 'clock'>,
  transaction: Database,
  userId: string,
): Promise<void> {
  const { rows: items } = await sql<{ id: string; kind: MapLayer['kind']; is_own: boolean }>`
    SELECT id, 'report' AS kind, owner_id = ${userId} AS is_own FROM reports WHERE id IN (
      SELECT id FROM reports WHERE owner_id = ${userId}
      UNION SELECT report_id FROM notes WHERE author_id = ${userId}
      UNION SELECT report_id FROM help_claims WHERE helper_id = ${userId}
      UNION SELECT report_id FROM responders WHERE user_id = ${userId})
    UNION ALL
    SELECT id, 'lost_pet', owner_id = ${userId} FROM lost_pets WHERE id IN (
      SELECT id FROM lost_pets WHERE owner_id = ${userId}
      UNION SELECT lost_pet_id FROM sightings WHERE reporter_id = ${userId})
  `.execute(transaction);
  const selectIds = (kind: MapLayer['kind'], isOwn: boolean) =>
    items.filter((item) => item.kind === kind && item.is_own === isOwn).map((item) => item.id);

  await publishAccountChange(transaction, userId);
  await publishReportRemovals(transaction, selectIds('report', true));
  await publishLostPetRemovals(transaction, selectIds('lost_pet', true));
  await publishReportChanges(context, transaction, selectIds('report', false));
  await publishLostPetChanges(context, transaction, selectIds('lost_pet', false));
}
