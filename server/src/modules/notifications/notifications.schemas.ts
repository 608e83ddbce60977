import { z } from 'zod';
import {
  countSchema,
  createListSchema,
  cursorQuerySchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

export const MAX_UNREAD_COUNT = 100;

export const notificationTypeSchema = z
  .enum([
    'report_nearby',
    'emergency_nearby',
    'lost_pet_nearby',
    'note_added',
    'responder_added',
    'claim_requested',
    'claim_verified',
    'claim_approved',
    'claim_rejected',
    'claim_cancelled',
    'report_reopened',
    'sighting_added',
    'lost_pet_found',
    'lost_pet_closed',
    'flag_created',
    'flag_due',
    'content_hidden',
  ])
  .meta({ id: 'NotificationType' });

/** The `data` argument of `PushGateway.send`. `id` is also the id of the inbox row. */
const pushDataSchema = z
  .object({
    id: uuidSchema,
    type: notificationTypeSchema,
    subject_type: z.enum(['report', 'lost_pet', 'flag']),
    subject_id: uuidSchema,
  })
  .meta({ id: 'PushData' });

const pushMessageSchema = z
  .object({ ...pushDataSchema.shape, title: z.string(), body: z.string() })
  .meta({ id: 'PushMessage' });

export const notificationSchema = z
  .object({
    ...pushMessageSchema.shape,
    is_stale: z.boolean().describe('True for an alert whose subject no longer needs help'),
    created_at: timestampSchema,
    read_at: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const listNotificationsOperation = defineOperation({
  operationId: 'listNotifications',
  method: 'get',
  path: '/notifications',
  summary: "List the caller's inbox, newest first, in the language of Accept-Language",
  access: 'user',
  query: cursorQuerySchema,
  responses: {
    200: createListSchema(notificationSchema)
      .extend({ unread_count: countSchema.describe(`Counted up to ${MAX_UNREAD_COUNT}`) })
      .meta({ id: 'NotificationList' }),
  },
});

export const markNotificationsReadOperation = defineOperation({
  operationId: 'markNotificationsRead',
  method: 'post',
  path: '/notifications/read',
  summary: 'Mark the given notifications as read, or all of them without ids',
  access: 'user',
  body: z.object({ ids: z.array(uuidSchema).max(100).optional() }).default({}),
  responses: { 204: null },
});

export const streamNotificationsOperation = defineOperation({
  operationId: 'streamNotifications',
  method: 'get',
  path: '/notifications/stream',
  summary: "Stream the push messages for the caller's devices",
  access: 'user',
  responseContentType: 'text/event-stream',
  responses: {
    200: z
      .union([
        z.object({ event: z.literal('notification'), data: pushMessageSchema }),
        z.object({ event: z.literal('resync'), data: z.object({}) }),
      ])
      .meta({ id: 'NotificationStreamEvent' }),
  },
});

export type NotificationType = z.infer<typeof notificationTypeSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type Notification = z.infer<typeof notificationSchema>;

/** Types whose recipients are selected by distance. */
export const ALERT_TYPES = ['report_nearby', 'emergency_nearby', 'lost_pet_nearby'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];
