import { z } from 'zod';
import {
  countSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { badgeCodeSchema, badgeProgressSchema } from '../points/points.schemas.js';

export const personNameSchema = createTextSchema(1, 50).refine(
  (name) => !name.includes('@'),
  'must not contain @',
);

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    first_name: z.string(),
    last_name: z.string(),
    role: z.enum(['user', 'moderator']),
    suspended: z.boolean(),
    points: countSchema,
    help_count: countSchema,
    report_count: countSchema,
    badges: z.array(badgeCodeSchema),
    badge_progress: z.array(badgeProgressSchema),
    created_at: timestampSchema,
  })
  .meta({ id: 'User' });

export const getMeOperation = defineOperation({
  operationId: 'getMe',
  method: 'get',
  path: '/me',
  summary: "Read the caller's account",
  access: 'any_account',
  responses: { 200: userSchema },
});

export const updateMeOperation = defineOperation({
  operationId: 'updateMe',
  method: 'patch',
  path: '/me',
  summary: "Change the caller's name",
  access: 'user',
  body: z
    .object({ first_name: personNameSchema, last_name: personNameSchema })
    .partial()
    .meta({ id: 'UpdateMeRequest' }),
  responses: { 200: userSchema },
});

export const deleteMeOperation = defineOperation({
  operationId: 'deleteMe',
  method: 'delete',
  path: '/me',
  summary: "Delete the caller's account and everything that it created",
  access: 'any_account',
  responses: { 204: null },
});
