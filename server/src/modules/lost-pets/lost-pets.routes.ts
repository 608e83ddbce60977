import { defineRoute } from '../../http/route.js';
import { listOwnLostPetCards } from './lost-pet-cards.js';
import { requireLostPet } from './lost-pet-guards.js';
import {
  closeLostPetOperation,
  createLostPetOperation,
  getLostPetOperation,
  listMyLostPetsOperation,
  streamLostPetOperation,
  updateLostPetOperation,
} from './lost-pets.schemas.js';
import { closeLostPet, createLostPet, getLostPet, updateLostPet } from './lost-pets.service.js';

export const lostPetRoutes = [
  defineRoute(createLostPetOperation, ({ context, user, body }) =>
    createLostPet(context, user.id, body),
  ),
  defineRoute(getLostPetOperation, async ({ context, user, params }) => ({
    status: 200,
    body: await getLostPet(context, user.id, params.id),
  })),
  defineRoute(updateLostPetOperation, async ({ context, user, params, body }) => {
    await updateLostPet(context, user.id, params.id, body);
    return { status: 200, body: await getLostPet(context, user.id, params.id) };
  }),
  defineRoute(closeLostPetOperation, async ({ context, user, params, body }) => {
    await closeLostPet(context, user.id, params.id, body.was_found);
    return { status: 200, body: await getLostPet(context, user.id, params.id) };
  }),
  defineRoute(listMyLostPetsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listOwnLostPetCards(context, user.id, query.cursor),
  })),
  defineRoute(streamLostPetOperation, async ({ context, user, params, response }) => {
    await requireLostPet(context.database, params.id, user.id);
    await context.streamHub.openStream(response, user, { type: 'lost_pet', id: params.id });
  }),
];
