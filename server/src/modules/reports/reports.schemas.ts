import { z } from 'zod';
import {
  countSchema,
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  needSchema,
  observedAtSchema,
  positionShape,
  publicUserSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { claimSchema } from '../claims/claims.schemas.js';
import { hotlineSchema } from '../hotlines/hotlines.schemas.js';
import { createStorageKeysSchema, photoSchema } from '../media/media.schemas.js';

export const reportCardSchema = z
  .object({
    kind: z.literal('report'),
    id: uuidSchema,
    owner: publicUserSchema,
    need: needSchema,
    description: z.string(),
    is_emergency: z.boolean(),
    ...positionShape,
    status: z
      .enum(['open', 'helped', 'closed', 'withdrawn', 'hidden'])
      .meta({ id: 'ReportStatus' }),
    photos: z.array(photoSchema),
    note_count: countSchema,
    responders: z.array(publicUserSchema),
    helper: z.union([publicUserSchema, z.null()]),
    observed_at: timestampSchema,
    created_at: timestampSchema,
    edited_at: timestampSchema.nullable(),
    helped_at: timestampSchema.nullable(),
    expires_at: timestampSchema.nullable().describe('When a helped report leaves the map'),
  })
  .meta({ id: 'ReportCard' });

export const reportSchema = z
  .object({
    ...reportCardSchema.shape,
    hotline: hotlineSchema,
    claims: z.array(claimSchema).describe("All claims for the owner; otherwise the caller's own"),
    is_following: z.boolean(),
    is_muted: z.boolean(),
  })
  .meta({ id: 'Report' });

const reportContentSchema = z.object({
  need: needSchema,
  description: createTextSchema(10, 500),
  is_emergency: z.boolean(),
  ...positionShape,
  storage_keys: createStorageKeysSchema(1),
});

export const createReportOperation = defineOperation({
  operationId: 'createReport',
  method: 'post',
  path: '/reports',
  summary: 'Create a report; a replay of client_uuid returns 200 with the same report',
  access: 'user',
  body: reportContentSchema
    .extend({
      client_uuid: uuidSchema,
      observed_at: observedAtSchema,
    })
    .meta({ id: 'CreateReportRequest' }),
  responses: { 200: reportSchema, 201: reportSchema },
});

export const getReportOperation = defineOperation({
  operationId: 'getReport',
  method: 'get',
  path: '/reports/{id}',
  summary: 'Read a report',
  access: 'user',
  params: idParamsSchema,
  responses: { 200: reportSchema },
});

export const updateReportOperation = defineOperation({
  operationId: 'updateReport',
  method: 'patch',
  path: '/reports/{id}',
  summary: "Edit the caller's open report",
  access: 'user',
  params: idParamsSchema,
  body: reportContentSchema.partial().meta({ id: 'UpdateReportRequest' }),
  responses: { 200: reportSchema },
});

export const withdrawReportOperation = defineOperation({
  operationId: 'withdrawReport',
  method: 'post',
  path: '/reports/{id}/withdraw',
  summary: "Withdraw the caller's open report",
  access: 'user',
  params: idParamsSchema,
  responses: { 200: reportSchema },
});

export const reopenReportOperation = defineOperation({
  operationId: 'reopenReport',
  method: 'post',
  path: '/reports/{id}/reopen',
  summary: "Reopen the caller's helped report",
  access: 'user',
  params: idParamsSchema,
  responses: { 200: reportSchema },
});

export const listMyReportsOperation = defineOperation({
  operationId: 'listMyReports',
  method: 'get',
  path: '/me/reports',
  summary: "List the caller's reports, newest first",
  access: 'user',
  query: cursorQuerySchema,
  responses: { 200: createListSchema(reportCardSchema) },
});

export const streamReportOperation = defineOperation({
  operationId: 'streamReport',
  method: 'get',
  path: '/reports/{id}/stream',
  summary: 'Stream the changes of one report; the client refetches on each event',
  access: 'user',
  params: idParamsSchema,
  responseContentType: 'text/event-stream',
  responses: {
    200: z
      .object({ event: z.enum(['report_changed', 'resync']), data: z.object({}) })
      .meta({ id: 'ReportStreamEvent' }),
  },
});

export type ReportCard = z.infer<typeof reportCardSchema>;
export type Report = z.infer<typeof reportSchema>;
export type CreateReportRequest = z.infer<typeof createReportOperation.body>;
export type UpdateReportRequest = z.infer<typeof updateReportOperation.body>;
