import type { AppContext } from '../../context.js';
import { createIdempotently } from '../../db/idempotency.js';
import { publishLostPetChanges } from '../../events/publish.js';
import { ProblemError } from '../../http/problem.js';
import { assertLostPetActive, requireLostPet } from '../lost-pets/lost-pet-guards.js';
import { attachPhotos } from '../media/photos.service.js';
import { notifyUsers } from '../notifications/notify.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { clampObservedAt } from '../reports/observed-at.js';
import { findSighting, listSightingPage } from './sightings.repository.js';
import type { CreateSightingRequest } from './sightings.schemas.js';

export async function listSightings(
  context: AppContext,
  viewerId: string,
  lostPetId: string,
  cursor: string | undefined,
) {
  await requireLostPet(context.database, lostPetId, viewerId);
  return listSightingPage(context, lostPetId, viewerId, cursor);
}

export function createSighting(
  context: AppContext,
  reporterId: string,
  request: CreateSightingRequest,
) {
  const lostPetId = request.lost_pet_id;
  return createIdempotently(context, {
    userId: reporterId,
    clientUuid: request.client_uuid,
    async create(transaction, sightingId) {
      const lostPet = await requireLostPet(transaction, lostPetId, reporterId, { lock: true });
      if (lostPet.owner_id === reporterId) {
        throw new ProblemError('forbidden', "the notice's owner may not report a sighting");
      }
      assertLostPetActive(lostPet);
      await consumeRateLimit(context, transaction, 'sightings', reporterId);

      const now = context.clock.now();
      await transaction
        .insertInto('sightings')
        .values({
          id: sightingId,
          lost_pet_id: lostPetId,
          reporter_id: reporterId,
          lat: request.lat,
          lng: request.lng,
          note: request.note,
          observed_at: clampObservedAt(request.observed_at, now),
          created_at: now,
        })
        .execute();
      await attachPhotos(transaction, {
        parentType: 'sighting',
        parentId: sightingId,
        uploaderId: reporterId,
        storageKeys: request.storage_keys,
      });
      await notifyUsers(context, transaction, {
        type: 'sighting_added',
        actorId: reporterId,
        recipientIds: [lostPet.owner_id],
        lostPetId,
        sightingId,
      });
      await publishLostPetChanges(context, transaction, [lostPetId]);
    },
    find: (sightingId) => findSighting(context, sightingId, reporterId),
  });
}
