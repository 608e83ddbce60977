import { defineRoute } from '../../http/route.js';
import { getHotlineOperation } from './hotlines.schemas.js';
import { findHotline } from './hotlines.service.js';

export const hotlineRoutes = [
  defineRoute(getHotlineOperation, async ({ context, query }) => ({
    status: 200,
    body: await findHotline(context, query),
  })),
];
