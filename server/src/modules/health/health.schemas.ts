import { z } from 'zod';
import { defineOperation } from '../../http/operation.js';

export const getHealthOperation = defineOperation({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Answer 200 when the database answers, else 503',
  access: 'public',
  responses: { 200: z.object({ status: z.literal('ok') }) },
});
