import { z } from 'zod';
import {
  countSchema,
  createListSchema,
  cursorQuerySchema,
  needSchema,
  positionQueryShape,
  positionShape,
  timestampSchema,
  uuidSchema,
} from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { lostPetCardSchema } from '../lost-pets/lost-pets.schemas.js';
import { reportCardSchema } from '../reports/reports.schemas.js';
import { bboxSchema } from './bbox.js';

const itemKindSchema = z.enum(['report', 'lost_pet']).meta({ id: 'MapItemKind' });

const pinSchema = z
  .object({
    id: uuidSchema,
    kind: itemKindSchema,
    ...positionShape,
    need: z.union([needSchema, z.null()]),
    is_emergency: z.boolean(),
    status: z.enum(['open', 'helped', 'active']),
    expires_at: timestampSchema.nullable().describe('When a helped pin leaves the map'),
  })
  .meta({ id: 'Pin' });

const clusterSchema = z
  .object({
    id: z.string(),
    ...positionShape,
    count: countSchema,
    emergency_count: countSchema,
  })
  .meta({ id: 'Cluster' });

const mapPinsSchema = z
  .object({ pins: z.array(pinSchema), clusters: z.array(clusterSchema) })
  .meta({ id: 'MapPins' });

export const listReportPinsOperation = defineOperation({
  operationId: 'listReportPins',
  method: 'get',
  path: '/reports',
  summary: 'List the reports in a bbox as at most 150 pins and clusters',
  access: 'user',
  query: z.object({ bbox: bboxSchema, need: needSchema.optional() }),
  responses: { 200: mapPinsSchema },
});

export const listLostPetPinsOperation = defineOperation({
  operationId: 'listLostPetPins',
  method: 'get',
  path: '/lostpets',
  summary: 'List the notices in a bbox as at most 50 pins and clusters',
  access: 'user',
  query: z.object({ bbox: bboxSchema }),
  responses: { 200: mapPinsSchema },
});

const mapItemListSchema = createListSchema(
  z.union([reportCardSchema, lostPetCardSchema]).meta({ id: 'MapItem' }),
)
  .extend({
    totals: z.object({
      open_count: countSchema,
      emergency_count: countSchema,
      helped_count: countSchema,
      lost_pet_count: countSchema,
    }),
  })
  .meta({ id: 'MapItemList' });

export const listMapItemsOperation = defineOperation({
  operationId: 'listMapItems',
  method: 'get',
  path: '/map/items',
  summary: 'List the reports and notices in a bbox by distance; need selects reports only',
  access: 'user',
  query: cursorQuerySchema.extend({
    bbox: bboxSchema,
    ...positionQueryShape,
    need: needSchema.optional(),
    kind: itemKindSchema.optional(),
  }),
  responses: { 200: mapItemListSchema },
});

export const streamMapOperation = defineOperation({
  operationId: 'streamMap',
  method: 'get',
  path: '/reports/stream',
  summary: 'Stream pin changes of reports and notices in a bbox',
  access: 'user',
  query: z.object({ bbox: bboxSchema }),
  responseContentType: 'text/event-stream',
  responses: {
    200: z
      .union([
        z.object({ event: z.literal('pin_upserted'), data: pinSchema }),
        z.object({
          event: z.literal('pin_removed'),
          data: z.object({ id: uuidSchema, kind: itemKindSchema }),
        }),
        z.object({ event: z.literal('resync'), data: z.object({}) }),
      ])
      .meta({ id: 'MapStreamEvent' }),
  },
});

export type MapItemKind = z.infer<typeof itemKindSchema>;
export type Pin = z.infer<typeof pinSchema>;
export type Cluster = z.infer<typeof clusterSchema>;
export type MapPins = z.infer<typeof mapPinsSchema>;
export type MapItemList = z.infer<typeof mapItemListSchema>;
