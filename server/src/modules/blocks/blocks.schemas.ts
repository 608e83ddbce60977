import { z } from 'zod';
import {
  createListSchema,
  cursorQuerySchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

const blockSchema = z
  .object({ blocked_id: uuidSchema, first_name: z.string(), created_at: timestampSchema })
  .meta({ id: 'Block' });

export const listBlocksOperation = defineOperation({
  operationId: 'listBlocks',
  method: 'get',
  path: '/blocks',
  summary: 'List the users that the caller has blocked, newest first',
  access: 'user',
  query: cursorQuerySchema,
  responses: { 200: createListSchema(blockSchema) },
});

export const createBlockOperation = defineOperation({
  operationId: 'createBlock',
  method: 'post',
  path: '/blocks',
  summary: 'Block a user',
  access: 'user',
  body: z.object({ blocked_id: uuidSchema }),
  responses: { 201: blockSchema },
});

export const deleteBlockOperation = defineOperation({
  operationId: 'deleteBlock',
  method: 'delete',
  path: '/blocks/{blocked_id}',
  summary: 'Unblock a user',
  access: 'user',
  params: z.object({ blocked_id: uuidSchema }),
  responses: { 204: null },
});

export type Block = z.infer<typeof blockSchema>;
