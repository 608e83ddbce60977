import { idParamsSchema } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { reportSchema } from '../reports/reports.schemas.js';

export const addResponderOperation = defineOperation({
  operationId: 'addResponder',
  method: 'put',
  path: '/reports/{id}/responders/me',
  summary: 'Announce for 60 minutes that the caller is on the way',
  access: 'user',
  params: idParamsSchema,
  responses: { 200: reportSchema },
});

export const removeResponderOperation = defineOperation({
  operationId: 'removeResponder',
  method: 'delete',
  path: '/reports/{id}/responders/me',
  summary: 'Cancel the announcement that the caller is on the way',
  access: 'user',
  params: idParamsSchema,
  responses: { 204: null },
});
