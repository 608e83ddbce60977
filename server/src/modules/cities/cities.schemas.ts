import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  positionQueryShape,
  positionShape,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

const citySchema = z
  .object({ id: z.int(), name: z.string(), country_code: z.string(), ...positionShape })
  .meta({ id: 'City' });

export const listCitiesOperation = defineOperation({
  operationId: 'listCities',
  method: 'get',
  path: '/cities',
  summary: 'Search cities by name (q), or list the nearest ones (lat and lng)',
  access: 'user',
  query: z.object({ q: createTextSchema(1, 100), ...positionQueryShape }).partial(),
  responses: { 200: createListSchema(citySchema) },
});

export type City = z.infer<typeof citySchema>;
