import { z } from 'zod';
import {
  countSchema,
  createListSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { photoSchema } from '../media/media.schemas.js';

const targetTypeSchema = z
  .enum(['report', 'note', 'lost_pet', 'sighting', 'user'])
  .meta({ id: 'FlagTargetType' });

const moderationCaseSchema = z
  .object({
    id: uuidSchema,
    target_type: targetTypeSchema,
    target_id: uuidSchema,
    target_text: z.string().describe('The text as it was when first flagged'),
    target_status: z.enum(['visible', 'hidden', 'deleted']),
    photos: z.array(photoSchema),
    author: z.object({ id: uuidSchema, display_name: z.string(), suspended: z.boolean() }),
    flags: z.array(z.object({ reason: z.string(), comment: z.string().nullable() })),
    state: z.enum(['open', 'actioned', 'dismissed']),
    actions: z.array(
      z.object({
        action: z.enum(['hide', 'dismiss', 'suspend', 'restore', 'unsuspend']),
        moderator_name: z.string().nullable(),
        created_at: timestampSchema,
      }),
    ),
    created_at: timestampSchema,
    due_at: timestampSchema,
  })
  .meta({ id: 'ModerationCase' });

const createFlagRequestSchema = z
  .object({
    target_type: targetTypeSchema,
    target_id: uuidSchema,
    reason: createTextSchema(1, 300).describe(
      'Free text. The app sends spam, false_report, scam, harassment, cruelty or other.',
    ),
    comment: createTextSchema(1, 300).optional(),
  })
  .meta({ id: 'CreateFlagRequest' });

const flagReceiptSchema = z.object({
  id: uuidSchema,
  due_at: timestampSchema,
  is_reviewed: z.boolean().describe("True when the caller's earlier flag has been resolved"),
});

export const createFlagOperation = defineOperation({
  operationId: 'createFlag',
  method: 'post',
  path: '/flags',
  summary: 'Flag content or a user; repeating the same flag returns 200',
  access: 'user',
  body: createFlagRequestSchema,
  responses: { 200: flagReceiptSchema, 201: flagReceiptSchema },
});

export const listFlagsOperation = defineOperation({
  operationId: 'listFlags',
  method: 'get',
  path: '/flags',
  summary: 'List flags grouped by target: open ones oldest first, resolved ones newest first',
  access: 'moderator',
  query: cursorQuerySchema.extend({ state: z.enum(['open', 'resolved']).default('open') }),
  responses: {
    200: createListSchema(moderationCaseSchema)
      .extend({ open_count: countSchema })
      .meta({ id: 'ModerationCaseList' }),
  },
});

export const resolveFlagOperation = defineOperation({
  operationId: 'resolveFlag',
  method: 'post',
  path: '/flags/{id}/resolve',
  summary: 'Resolve the flags on a target; suspend also hides the flagged content',
  access: 'moderator',
  params: idParamsSchema,
  body: z.object({ action: z.enum(['hide', 'dismiss', 'suspend']) }),
  responses: { 200: moderationCaseSchema },
});

export const undoFlagActionOperation = defineOperation({
  operationId: 'undoFlagAction',
  method: 'post',
  path: '/flags/{id}/undo',
  summary: 'Restore the hidden content or unsuspend the author of a resolved case',
  access: 'moderator',
  params: idParamsSchema,
  body: z.object({ action: z.enum(['restore', 'unsuspend']) }),
  responses: { 200: moderationCaseSchema },
});

export type FlagTargetType = z.infer<typeof targetTypeSchema>;
export type CreateFlagRequest = z.infer<typeof createFlagRequestSchema>;
export type ModerationCase = z.infer<typeof moderationCaseSchema>;
