import { defineRoute } from '../../http/route.js';
import { createSightingOperation, listSightingsOperation } from './sightings.schemas.js';
import { createSighting, listSightings } from './sightings.service.js';

export const sightingRoutes = [
  defineRoute(listSightingsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listSightings(context, user.id, query.lost_pet_id, query.cursor),
  })),
  defineRoute(createSightingOperation, ({ context, user, body }) =>
    createSighting(context, user.id, body),
  ),
];
