import type { AppContext } from '../../context.js';
import type { ContentStatus } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { publishLostPetChanges } from '../../events/publish.js';

async function setSightingStatus(
  context: AppContext,
  transaction: Database,
  sightingId: string,
  status: ContentStatus,
): Promise<boolean> {
  const sighting = await transaction
    .updateTable('sightings')
    .set({ status, hidden_at: status === 'hidden' ? context.clock.now() : null })
    .where('id', '=', sightingId)
    .where('status', '<>', status)
    .returning('lost_pet_id')
    .executeTakeFirst();
  if (!sighting) return false;

  await publishLostPetChanges(context, transaction, [sighting.lost_pet_id]);
  return true;
}

/** Returns false when the sighting is gone or already hidden. */
export function hideSighting(context: AppContext, transaction: Database, sightingId: string) {
  return setSightingStatus(context, transaction, sightingId, 'hidden');
}

/** Returns false when the sighting is gone or not hidden. */
export function restoreSighting(context: AppContext, transaction: Database, sightingId: string) {
  return setSightingStatus(context, transaction, sightingId, 'visible');
}
