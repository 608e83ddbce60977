import type { AppContext } from '../../context.js';
import type { Coordinate } from '../../db/geography.js';
import { createPage, decodeCursor } from '../../db/pagination.js';
import type { Need } from '../../http/common.schemas.js';
import { SerializedJson } from '../../http/route.js';
import { listLostPetCards } from '../lost-pets/lost-pet-cards.js';
import { listReportCards } from '../reports/report-cards.js';
import type { Bbox } from './bbox.js';
import { calculateCellSize, layOutClusters } from './cluster-grid.js';
import { lostPetLayer, reportLayer, type MapLayer } from './map-layers.js';
import { listCellGroups, listPins, listUnclusteredPins } from './map.repository.js';
import type { Cluster, MapItemKind, MapItemList } from './map.schemas.js';
import { findNearestItems } from './nearest-items.js';
import { listStrips } from './strips.js';

interface MapQuery {
  bbox: Bbox;
  need?: Need | undefined;
}

function serializeMarkers(pinsJson: string, clusters: Cluster[]): SerializedJson {
  return new SerializedJson(`{"pins":${pinsJson},"clusters":${JSON.stringify(clusters)}}`);
}

/** Every match is a pin or is counted in a cluster; clusters appear only past the layer's limit. */
export async function listMarkers(
  { database, clock }: AppContext,
  viewerId: string,
  layer: MapLayer,
  { bbox, need }: MapQuery,
): Promise<SerializedJson> {
  const filter = { viewerId, now: clock.now(), bbox, need };
  const allPins = await listPins(database, layer, filter, layer.maxMarkerCount + 1);
  if (allPins.count <= layer.maxMarkerCount) return serializeMarkers(allPins.json, []);

  const cellSize = calculateCellSize(bbox);
  const strips = await listStrips(database, bbox);
  const groupsByStrip = await Promise.all(
    strips.map((strip) => listCellGroups(database, layer, filter, cellSize, strip)),
  );
  const layout = layOutClusters(groupsByStrip.flat(), cellSize, layer.maxMarkerCount);
  const clusters = layout.clusters.filter((cluster) => cluster.count > 1);
  const pins = await listUnclusteredPins(database, layer, filter, {
    // The centroid of a single item is its exact position.
    positions: layout.clusters.filter((cluster) => cluster.count === 1),
    hasEmergencyPins: layout.hasEmergencyPins,
    maxCount: layer.maxMarkerCount - clusters.length,
  });
  return serializeMarkers(pins.json, clusters);
}

export async function listMapItems(
  context: AppContext,
  viewerId: string,
  query: MapQuery & Coordinate & { kind?: MapItemKind | undefined; cursor?: string | undefined },
): Promise<MapItemList> {
  const { bbox, need, kind, cursor } = query;
  const layers = [reportLayer, lostPetLayer].filter((layer) => !kind || layer.kind === kind);
  const { totals, items } = await findNearestItems(
    context.database,
    layers,
    { viewerId, now: context.clock.now(), bbox, need },
    { origin: query, lastKey: cursor === undefined ? undefined : decodeCursor(cursor) },
  );
  const { rows, next_cursor } = createPage(items, (item) => [item.haversine, item.id]);

  const selectIds = (itemKind: MapItemKind) =>
    rows.filter((row) => row.kind === itemKind).map((row) => row.id);
  const cardLists = await Promise.all([
    listReportCards(context, viewerId, selectIds('report')),
    listLostPetCards(context, viewerId, selectIds('lost_pet')),
  ]);
  const cardsById = new Map(cardLists.flat().map((card) => [card.id, card]));
  // A card is missing when its item left the map between the two queries.
  return { items: rows.flatMap((row) => cardsById.get(row.id) ?? []), next_cursor, totals };
}
