import { defineRoute } from '../../http/route.js';
import { listCitiesOperation } from './cities.schemas.js';
import { listCities } from './cities.service.js';

export const cityRoutes = [
  defineRoute(listCitiesOperation, async ({ context, query }) => ({
    status: 200,
    body: { items: await listCities(context, query), next_cursor: null },
  })),
];
