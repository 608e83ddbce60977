import { getClientAddress } from '../../http/client-address.js';
import { getRequestLanguage } from '../../http/language.js';
import { defineRoute } from '../../http/route.js';
import { createSessionResponse } from '../auth/auth.service.js';
import {
  changePasswordOperation,
  confirmPasswordResetOperation,
  requestPasswordResetOperation,
} from './passwords.schemas.js';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './passwords.service.js';

export const passwordRoutes = [
  defineRoute(changePasswordOperation, async ({ context, user, body }) => {
    await changePassword(context, user, body);
    return { status: 204 };
  }),

  defineRoute(requestPasswordResetOperation, async ({ context, body, request }) => {
    const recipient = { email: body.email, language: getRequestLanguage(request) };
    await requestPasswordReset(context, recipient, getClientAddress(request));
    return { status: 204 };
  }),

  defineRoute(confirmPasswordResetOperation, async ({ context, body, request }) => {
    const session = await confirmPasswordReset(context, body, getClientAddress(request));
    return { status: 200, body: await createSessionResponse(context, session) };
  }),
];
