import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { publishLostPetChanges } from '../../events/publish.js';

/** Returns false when the notice is gone or already hidden. */
export async function hideLostPet(
  context: AppContext,
  transaction: Database,
  lostPetId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('lost_pets')
    .set((eb) => ({
      status: 'hidden',
      status_before_hidden: eb.ref('status'),
      hidden_at: context.clock.now(),
    }))
    .where('id', '=', lostPetId)
    .where('status', '<>', 'hidden')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  await publishLostPetChanges(context, transaction, [lostPetId]);
  return true;
}

/** Returns false when the notice is gone or not hidden. */
export async function restoreLostPet(
  context: AppContext,
  transaction: Database,
  lostPetId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('lost_pets')
    .set((eb) => ({
      status: eb.ref('status_before_hidden').$notNull(),
      status_before_hidden: null,
      hidden_at: null,
    }))
    .where('id', '=', lostPetId)
    .where('status', '=', 'hidden')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  await publishLostPetChanges(context, transaction, [lostPetId]);
  return true;
}
