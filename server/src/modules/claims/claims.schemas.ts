import { z } from 'zod';
import {
  countSchema,
  idParamsSchema,
  publicUserSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

const claimMethodSchema = z.enum(['photo_verified', 'owner_request']).meta({ id: 'ClaimMethod' });

export const claimSchema = z
  .object({
    id: uuidSchema,
    report_id: uuidSchema,
    helper: z.union([publicUserSchema, z.null()]),
    method: claimMethodSchema,
    state: z.enum(['pending', 'approved', 'rejected', 'cancelled', 'expired']),
    points: countSchema.describe('Points that the claim earns when it is approved'),
    created_at: timestampSchema,
    expires_at: timestampSchema.nullable().describe('Set while the claim is pending'),
  })
  .meta({ id: 'HelpClaim' });

export const createClaimOperation = defineOperation({
  operationId: 'createClaim',
  method: 'post',
  path: '/claims',
  summary: 'Claim to have helped; repeating the same claim returns 200',
  access: 'user',
  body: z
    .object({ report_id: uuidSchema, method: claimMethodSchema })
    .meta({ id: 'CreateClaimRequest' }),
  responses: { 200: claimSchema, 201: claimSchema },
});

export const approveClaimOperation = defineOperation({
  operationId: 'approveClaim',
  method: 'post',
  path: '/claims/{id}/approve',
  summary: "Approve a pending claim on the caller's report",
  access: 'user',
  params: idParamsSchema,
  responses: { 200: claimSchema },
});

export const rejectClaimOperation = defineOperation({
  operationId: 'rejectClaim',
  method: 'post',
  path: '/claims/{id}/reject',
  summary: "Reject a pending claim on the caller's report",
  access: 'user',
  params: idParamsSchema,
  responses: { 200: claimSchema },
});

export type HelpClaim = z.infer<typeof claimSchema>;
export type CreateClaimRequest = z.infer<typeof createClaimOperation.body>;
