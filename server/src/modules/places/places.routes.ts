import { defineRoute } from '../../http/route.js';
import { listPlacesOperation } from './places.schemas.js';
import { listPlaces } from './places.service.js';

export const placeRoutes = [
  defineRoute(listPlacesOperation, async ({ context, query: { lat, lng, radius } }) => ({
    status: 200,
    body: { items: await listPlaces(context, { lat, lng }, radius), next_cursor: null },
  })),
];
