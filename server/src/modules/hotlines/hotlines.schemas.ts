import { z } from 'zod';
import { positionQueryShape } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

/** `name` is null for the operator's default number. */
export const hotlineSchema = z
  .object({ name: z.string().nullable(), phone: z.string() })
  .meta({ id: 'Hotline' });

export const getHotlineOperation = defineOperation({
  operationId: 'getHotline',
  method: 'get',
  path: '/hotlines',
  summary: 'Read the hotline for a position',
  access: 'user',
  query: z.object(positionQueryShape),
  responses: { 200: hotlineSchema },
});

export type Hotline = z.infer<typeof hotlineSchema>;
