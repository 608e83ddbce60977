import { defineRoute } from '../../http/route.js';
import { lostPetLayer, reportLayer } from './map-layers.js';
import {
  listLostPetPinsOperation,
  listMapItemsOperation,
  listReportPinsOperation,
  streamMapOperation,
} from './map.schemas.js';
import { listMapItems, listMarkers } from './map.service.js';

export const mapRoutes = [
  defineRoute(listReportPinsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listMarkers(context, user.id, reportLayer, query),
  })),

  defineRoute(listLostPetPinsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listMarkers(context, user.id, lostPetLayer, query),
  })),

  defineRoute(listMapItemsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listMapItems(context, user.id, query),
  })),

  defineRoute(streamMapOperation, ({ context, user, query, response }) =>
    context.streamHub.openStream(response, user, { type: 'map', bbox: query.bbox }),
  ),
];
