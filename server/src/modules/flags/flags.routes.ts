import { defineRoute } from '../../http/route.js';
import {
  createFlagOperation,
  listFlagsOperation,
  resolveFlagOperation,
  undoFlagActionOperation,
} from './flags.schemas.js';
import { createFlag } from './flags.service.js';
import { getCase, listCases } from './moderation-queue.service.js';
import { resolveCase, undoCaseAction } from './moderation.service.js';

export const flagRoutes = [
  defineRoute(createFlagOperation, async ({ context, user, body }) => {
    const { isNew, ...receipt } = await createFlag(context, user.id, body);
    return { status: isNew ? 201 : 200, body: receipt };
  }),
  defineRoute(listFlagsOperation, async ({ context, query }) => ({
    status: 200,
    body: await listCases(context, query.state, query.cursor),
  })),
  defineRoute(resolveFlagOperation, async ({ context, user, params, body }) => {
    await resolveCase(context, user.id, params.id, body.action);
    return { status: 200, body: await getCase(context, params.id) };
  }),
  defineRoute(undoFlagActionOperation, async ({ context, user, params, body }) => {
    await undoCaseAction(context, user.id, params.id, body.action);
    return { status: 200, body: await getCase(context, params.id) };
  }),
];
