import type { LostPetStatus } from '../../db/database.generated.js';
import type { Database } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { isLostPetReadable } from '../visibility/visibility.js';

export function rejectMissingLostPet(lostPetId: string): never {
  throw new ProblemError('not_found', `notice ${lostPetId} does not exist`);
}

/** Throws `not_found` unless `viewerId` may read the notice. */
export async function requireLostPet(
  database: Database,
  lostPetId: string,
  viewerId: string,
  { lock = false } = {},
) {
  const lostPet = await database
    .selectFrom('lost_pets')
    .select(['owner_id', 'status', 'lat', 'lng'])
    .where('id', '=', lostPetId)
    .where(isLostPetReadable(viewerId))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  return lostPet ?? rejectMissingLostPet(lostPetId);
}

export function assertLostPetActive({ status }: { status: LostPetStatus }): void {
  if (status === 'active') return;
  throw new ProblemError('invalid_state', `notice status (${status}) must be active`);
}

export async function lockOwnActiveLostPet(
  transaction: Database,
  lostPetId: string,
  userId: string,
) {
  const lostPet = await requireLostPet(transaction, lostPetId, userId, { lock: true });
  if (lostPet.owner_id !== userId) {
    throw new ProblemError('forbidden', "the caller must be the notice's owner");
  }
  assertLostPetActive(lostPet);
  return lostPet;
}
