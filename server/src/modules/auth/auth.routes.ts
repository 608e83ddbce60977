import { getClientAddress } from '../../http/client-address.js';
import { defineRoute } from '../../http/route.js';
import {
  refreshSessionOperation,
  signInOperation,
  signOutOperation,
  signUpOperation,
} from './auth.schemas.js';
import { createSessionResponse, signIn, signUp } from './auth.service.js';
import { revokeSession, rotateSession } from './sessions.service.js';

export const authRoutes = [
  defineRoute(signUpOperation, async ({ context, body, request }) => {
    const session = await signUp(context, body, getClientAddress(request));
    return { status: 201, body: await createSessionResponse(context, session) };
  }),

  defineRoute(signInOperation, async ({ context, body, request }) => {
    const session = await signIn(context, body, getClientAddress(request));
    return { status: 200, body: await createSessionResponse(context, session) };
  }),

  defineRoute(refreshSessionOperation, async ({ context, body }) => {
    const session = await rotateSession(context, body.refresh_token);
    return { status: 200, body: await createSessionResponse(context, session) };
  }),

  defineRoute(signOutOperation, async ({ context, body }) => {
    await revokeSession(context, body.refresh_token);
    return { status: 204 };
  }),
];
