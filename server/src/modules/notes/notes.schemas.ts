import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  publicUserSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

const noteSchema = z
  .object({
    id: uuidSchema,
    report_id: uuidSchema,
    author: publicUserSchema,
    body: z.string(),
    created_at: timestampSchema,
  })
  .meta({ id: 'Note' });

export const listNotesOperation = defineOperation({
  operationId: 'listNotes',
  method: 'get',
  path: '/reports/{id}/notes',
  summary: "List a report's notes, newest first",
  access: 'user',
  params: idParamsSchema,
  query: cursorQuerySchema,
  responses: { 200: createListSchema(noteSchema) },
});

export const createNoteOperation = defineOperation({
  operationId: 'createNote',
  method: 'post',
  path: '/reports/{id}/notes',
  summary: 'Add a note; a replay of client_uuid returns 200 with the same note',
  access: 'user',
  params: idParamsSchema,
  body: z
    .object({ client_uuid: uuidSchema, body: createTextSchema(1, 300) })
    .meta({ id: 'CreateNoteRequest' }),
  responses: { 200: noteSchema, 201: noteSchema },
});

export const muteReportOperation = defineOperation({
  operationId: 'muteReport',
  method: 'put',
  path: '/reports/{id}/mute',
  summary: "Stop notifications about a report's notes",
  access: 'user',
  params: idParamsSchema,
  responses: { 204: null },
});

export const unmuteReportOperation = defineOperation({
  operationId: 'unmuteReport',
  method: 'delete',
  path: '/reports/{id}/mute',
  summary: "Resume notifications about a report's notes",
  access: 'user',
  params: idParamsSchema,
  responses: { 204: null },
});

export type Note = z.infer<typeof noteSchema>;
export type CreateNoteRequest = z.infer<typeof createNoteOperation.body>;
