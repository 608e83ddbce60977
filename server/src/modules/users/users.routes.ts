import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './account-deletion.js';
import { deleteMeOperation, getMeOperation, updateMeOperation } from './users.schemas.js';
import { getOwnAccount, updateName } from './users.service.js';

export const userRoutes = [
  defineRoute(getMeOperation, async ({ context, user }) => ({
    status: 200,
    body: await getOwnAccount(context, user.id),
  })),

  defineRoute(updateMeOperation, async ({ context, user, body }) => {
    await updateName(context, user.id, body);
    return { status: 200, body: await getOwnAccount(context, user.id) };
  }),

  defineRoute(deleteMeOperation, async ({ context, user }) => {
    await deleteAccount(context, user.id);
    return { status: 204 };
  }),
];
