import { z } from 'zod';
import {
  countSchema,
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  observedAtSchema,
  positionShape,
  publicUserSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { createStorageKeysSchema, photoSchema } from '../media/media.schemas.js';

export const lostPetCardSchema = z
  .object({
    kind: z.literal('lost_pet'),
    id: uuidSchema,
    owner: publicUserSchema,
    name: z.string(),
    species: z.string(),
    description: z.string(),
    ...positionShape,
    status: z.enum(['active', 'closed', 'hidden']).meta({ id: 'LostPetStatus' }),
    was_found: z.boolean().nullable(),
    photos: z.array(photoSchema),
    sighting_count: countSchema.describe('Sightings that the caller may read'),
    observed_at: timestampSchema,
    created_at: timestampSchema,
    edited_at: timestampSchema.nullable(),
  })
  .meta({ id: 'LostPetCard' });

const lostPetSchema = z
  .object({ ...lostPetCardSchema.shape, contact_note: z.string() })
  .meta({ id: 'LostPet' });

const lostPetContentSchema = z.object({
  name: createTextSchema(1, 50),
  species: createTextSchema(1, 50),
  description: createTextSchema(10, 500),
  contact_note: createTextSchema(1, 300),
  ...positionShape,
  storage_keys: createStorageKeysSchema(1),
});

export const createLostPetOperation = defineOperation({
  operationId: 'createLostPet',
  method: 'post',
  path: '/lostpets',
  summary: 'Create a notice; a replay of client_uuid returns 200 with the same notice',
  access: 'user',
  body: lostPetContentSchema
    .extend({
      client_uuid: uuidSchema,
      observed_at: observedAtSchema,
    })
    .meta({ id: 'CreateLostPetRequest' }),
  responses: { 200: lostPetSchema, 201: lostPetSchema },
});

export const getLostPetOperation = defineOperation({
  operationId: 'getLostPet',
  method: 'get',
  path: '/lostpets/{id}',
  summary: 'Read a notice',
  access: 'user',
  params: idParamsSchema,
  responses: { 200: lostPetSchema },
});

export const updateLostPetOperation = defineOperation({
  operationId: 'updateLostPet',
  method: 'patch',
  path: '/lostpets/{id}',
  summary: "Edit the caller's active notice",
  access: 'user',
  params: idParamsSchema,
  body: lostPetContentSchema.partial().meta({ id: 'UpdateLostPetRequest' }),
  responses: { 200: lostPetSchema },
});

export const closeLostPetOperation = defineOperation({
  operationId: 'closeLostPet',
  method: 'post',
  path: '/lostpets/{id}/close',
  summary: "Close the caller's notice and thank those who reported sightings",
  access: 'user',
  params: idParamsSchema,
  body: z.object({ was_found: z.boolean().optional() }).default({}),
  responses: { 200: lostPetSchema },
});

export const listMyLostPetsOperation = defineOperation({
  operationId: 'listMyLostPets',
  method: 'get',
  path: '/me/lostpets',
  summary: "List the caller's notices, newest first",
  access: 'user',
  query: cursorQuerySchema,
  responses: { 200: createListSchema(lostPetCardSchema) },
});

export const streamLostPetOperation = defineOperation({
  operationId: 'streamLostPet',
  method: 'get',
  path: '/lostpets/{id}/stream',
  summary: 'Stream the changes of one notice; the client refetches on each event',
  access: 'user',
  params: idParamsSchema,
  responseContentType: 'text/event-stream',
  responses: {
    200: z
      .object({ event: z.enum(['lost_pet_changed', 'resync']), data: z.object({}) })
      .meta({ id: 'LostPetStreamEvent' }),
  },
});

export type LostPetCard = z.infer<typeof lostPetCardSchema>;
export type LostPet = z.infer<typeof lostPetSchema>;
export type CreateLostPetRequest = z.infer<typeof createLostPetOperation.body>;
export type UpdateLostPetRequest = z.infer<typeof updateLostPetOperation.body>;
