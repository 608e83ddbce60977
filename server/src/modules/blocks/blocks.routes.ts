import { defineRoute } from '../../http/route.js';
import {
  createBlockOperation,
  deleteBlockOperation,
  listBlocksOperation,
} from './blocks.schemas.js';
import { blockUser, listBlocks, unblockUser } from './blocks.service.js';

export const blockRoutes = [
  defineRoute(listBlocksOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listBlocks(context, user.id, query.cursor),
  })),
  defineRoute(createBlockOperation, async ({ context, user, body }) => ({
    status: 201,
    body: await blockUser(context, user.id, body.blocked_id),
  })),
  defineRoute(deleteBlockOperation, async ({ context, user, params }) => {
    await unblockUser(context, user.id, params.blocked_id);
    return { status: 204 };
  }),
];
