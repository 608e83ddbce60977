import { getRequestLanguage } from '../../http/language.js';
import { defineRoute } from '../../http/route.js';
import { listInbox, markInboxRead } from './inbox.service.js';
import {
  listNotificationsOperation,
  markNotificationsReadOperation,
  streamNotificationsOperation,
} from './notifications.schemas.js';

export const notificationRoutes = [
  defineRoute(listNotificationsOperation, async ({ context, user, query, request }) => ({
    status: 200,
    body: await listInbox(context, user.id, {
      cursor: query.cursor,
      language: getRequestLanguage(request),
    }),
  })),

  defineRoute(markNotificationsReadOperation, async ({ context, user, body }) => {
    await markInboxRead(context, user.id, body.ids);
    return { status: 204 };
  }),

  defineRoute(streamNotificationsOperation, ({ context, user, response }) =>
    context.streamHub.openStream(response, user, { type: 'notifications' }),
  ),
];
