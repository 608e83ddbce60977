import { z } from 'zod';
import {
  idParamsSchema,
  languageSchema,
  needSchema,
  positionShape,
  storableStringSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

export const putDeviceOperation = defineOperation({
  operationId: 'putDevice',
  method: 'put',
  path: '/devices/{id}',
  summary: 'Register a device with its latest position and alert preferences',
  access: 'user',
  params: idParamsSchema,
  body: z
    .object({
      push_token: storableStringSchema.min(1).max(512),
      lat: positionShape.lat.nullish(),
      lng: positionShape.lng.nullish(),
      alerts_on: z.boolean(),
      lost_pet_alerts_on: z.boolean().default(false),
      alert_radius_meters: z
        .union([z.literal(1000), z.literal(3000), z.literal(5000)])
        .default(5000),
      alert_need_types: z.array(needSchema).max(3).default(needSchema.options),
      language: languageSchema.default('en'),
    })
    .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
      path: ['lat'],
      error: 'lat and lng must be given together',
    })
    .meta({ id: 'PutDeviceRequest' }),
  responses: { 200: z.object({ id: uuidSchema, alerts_on: z.boolean() }).meta({ id: 'Device' }) },
});
