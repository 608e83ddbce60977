import { defineRoute } from '../../http/route.js';
import {
  approveClaimOperation,
  createClaimOperation,
  rejectClaimOperation,
} from './claims.schemas.js';
import { createClaim, decideClaim } from './claims.service.js';

export const claimRoutes = [
  defineRoute(createClaimOperation, async ({ context, user, body }) => {
    const { claim, isNew } = await createClaim(context, user.id, body);
    return { status: isNew ? 201 : 200, body: claim };
  }),
  defineRoute(approveClaimOperation, async ({ context, user, params }) => ({
    status: 200,
    body: await decideClaim(context, user.id, params.id, 'approved'),
  })),
  defineRoute(rejectClaimOperation, async ({ context, user, params }) => ({
    status: 200,
    body: await decideClaim(context, user.id, params.id, 'rejected'),
  })),
];
