import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  observedAtSchema,
  positionShape,
  publicUserSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { createStorageKeysSchema, photoSchema } from '../media/media.schemas.js';

const sightingSchema = z
  .object({
    id: uuidSchema,
    lost_pet_id: uuidSchema,
    reporter: publicUserSchema,
    ...positionShape,
    note: z.string(),
    photos: z.array(photoSchema),
    observed_at: timestampSchema,
    created_at: timestampSchema,
  })
  .meta({ id: 'Sighting' });

export const listSightingsOperation = defineOperation({
  operationId: 'listSightings',
  method: 'get',
  path: '/sightings',
  summary: "List a notice's sightings that the caller may read, newest first",
  access: 'user',
  query: cursorQuerySchema.extend({ lost_pet_id: uuidSchema }),
  responses: { 200: createListSchema(sightingSchema) },
});

export const createSightingOperation = defineOperation({
  operationId: 'createSighting',
  method: 'post',
  path: '/sightings',
  summary: 'Report a sighting; a replay of client_uuid returns 200 with the same sighting',
  access: 'user',
  body: z
    .object({
      client_uuid: uuidSchema,
      lost_pet_id: uuidSchema,
      ...positionShape,
      note: createTextSchema(1, 300),
      storage_keys: createStorageKeysSchema(0).default([]),
      observed_at: observedAtSchema,
    })
    .meta({ id: 'CreateSightingRequest' }),
  responses: { 200: sightingSchema, 201: sightingSchema },
});

export type Sighting = z.infer<typeof sightingSchema>;
export type CreateSightingRequest = z.infer<typeof createSightingOperation.body>;
