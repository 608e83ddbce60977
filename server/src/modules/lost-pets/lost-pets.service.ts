import type { AppContext } from '../../context.js';
import { createIdempotently } from '../../db/idempotency.js';
import { publishLostPetChanges } from '../../events/publish.js';
import { attachPhotos, replacePhotos } from '../media/photos.service.js';
import { alertNearbyUsers, notifyUsers } from '../notifications/notify.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { clampObservedAt } from '../reports/observed-at.js';
import { listSightingReporterIds } from '../sightings/sightings.repository.js';
import { findLostPet } from './lost-pet-cards.js';
import { lockOwnActiveLostPet, rejectMissingLostPet } from './lost-pet-guards.js';
import type { CreateLostPetRequest, UpdateLostPetRequest } from './lost-pets.schemas.js';

export async function getLostPet(context: AppContext, viewerId: string, lostPetId: string) {
  return (await findLostPet(context, viewerId, lostPetId)) ?? rejectMissingLostPet(lostPetId);
}

export function createLostPet(context: AppContext, ownerId: string, request: CreateLostPetRequest) {
  const { storage_keys: storageKeys, observed_at: observedAt, ...columns } = request;
  return createIdempotently(context, {
    userId: ownerId,
    clientUuid: request.client_uuid,
    async create(transaction, lostPetId) {
      await consumeRateLimit(context, transaction, 'lost_pets', ownerId);
      const now = context.clock.now();
      await transaction
        .insertInto('lost_pets')
        .values({
          ...columns,
          id: lostPetId,
          owner_id: ownerId,
          observed_at: clampObservedAt(observedAt, now),
          created_at: now,
        })
        .execute();
      await attachPhotos(transaction, {
        parentType: 'lost_pet',
        parentId: lostPetId,
        uploaderId: ownerId,
        storageKeys,
      });
      await alertNearbyUsers(context, transaction, {
        type: 'lost_pet_nearby',
        actorId: ownerId,
        lostPetId,
      });
      await publishLostPetChanges(context, transaction, [lostPetId]);
    },
    find: (lostPetId) => findLostPet(context, ownerId, lostPetId),
  });
}

export function updateLostPet(
  context: AppContext,
  userId: string,
  lostPetId: string,
  request: UpdateLostPetRequest,
) {
  const { storage_keys: storageKeys, ...columns } = request;
  return context.database.transaction().execute(async (transaction) => {
    const previousLostPet = await lockOwnActiveLostPet(transaction, lostPetId, userId);
    if (Object.keys(request).length === 0) return;

    await transaction
      .updateTable('lost_pets')
      .set({ ...columns, edited_at: context.clock.now() })
      .where('id', '=', lostPetId)
      .execute();
    if (storageKeys) {
      await replacePhotos(transaction, {
        parentType: 'lost_pet',
        parentId: lostPetId,
        uploaderId: userId,
        storageKeys,
      });
    }
    await publishLostPetChanges(context, transaction, [lostPetId], previousLostPet);
  });
}

export function closeLostPet(
  context: AppContext,
  userId: string,
  lostPetId: string,
  wasFound: boolean | undefined,
) {
  return context.database.transaction().execute(async (transaction) => {
    await lockOwnActiveLostPet(transaction, lostPetId, userId);
    await transaction
      .updateTable('lost_pets')
      .set({ status: 'closed', was_found: wasFound, closed_at: context.clock.now() })
      .where('id', '=', lostPetId)
      .execute();
    await notifyUsers(context, transaction, {
      type: wasFound ? 'lost_pet_found' : 'lost_pet_closed',
      actorId: userId,
      recipientIds: await listSightingReporterIds(transaction, lostPetId),
      lostPetId,
    });
    await publishLostPetChanges(context, transaction, [lostPetId]);
  });
}
