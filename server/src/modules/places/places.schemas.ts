import { z } from 'zod';
import {
  createListSchema,
  createQueryNumberSchema,
  positionQueryShape,
  positionShape,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

export const PLACE_KINDS = ['vet', 'shelter'] as const;

const placeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(PLACE_KINDS),
    name: z.string(),
    ...positionShape,
    phone: z.string().nullable(),
    address: z.string().nullable(),
    opening_hours: z.string().nullable(),
    distance_meters: z.number(),
  })
  .meta({ id: 'Place' });

export const listPlacesOperation = defineOperation({
  operationId: 'listPlaces',
  method: 'get',
  path: '/places',
  summary: 'List vets and shelters by distance; radius is in metres and defaults to 20,000',
  access: 'user',
  query: z.object({
    ...positionQueryShape,
    radius: createQueryNumberSchema(1, 100_000).optional(),
  }),
  responses: { 200: createListSchema(placeSchema) },
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceKind = Place['kind'];
