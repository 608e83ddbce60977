import { defineRoute } from '../../http/route.js';
import { getReport } from '../reports/reports.service.js';
import { addResponderOperation, removeResponderOperation } from './responders.schemas.js';
import { addResponder, removeResponder } from './responders.service.js';

export const responderRoutes = [
  defineRoute(addResponderOperation, async ({ context, user, params }) => {
    await addResponder(context, user.id, params.id);
    return { status: 200, body: await getReport(context, user.id, params.id) };
  }),
  defineRoute(removeResponderOperation, async ({ context, user, params }) => {
    await removeResponder(context, user.id, params.id);
    return { status: 204 };
  }),
];
