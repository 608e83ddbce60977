import { defineRoute } from '../../http/route.js';
import { putDeviceOperation } from './devices.schemas.js';
import { registerDevice } from './devices.service.js';

export const deviceRoutes = [
  defineRoute(putDeviceOperation, async ({ context, user, params, body }) => {
    await registerDevice(context, user, params.id, body);
    return { status: 200, body: { id: params.id, alerts_on: body.alerts_on } };
  }),
];
