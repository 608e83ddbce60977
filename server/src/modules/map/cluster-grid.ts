import type { Bbox } from './bbox.js';
import type { Cluster } from './map.schemas.js';

/** A viewport spans at most this many cells along each axis, and at least half as many. */
const MAX_CELLS_PER_AXIS = 8;
/** About the width of a cluster's badge on a phone. */
const MIN_CLUSTER_DISTANCE_CELLS = 0.5;
/** About 1 m; bounds the cell indexes for a bbox without extent. */
const MIN_CELL_SIZE_DEGREES = 2 ** -17;

/** The items of one grid cell, of which emergencies form a separate group. */
export interface CellGroup {
  column_index: number;
  row_index: number;
  is_emergency: boolean;
  count: number;
  lat_sum: number;
  lng_sum: number;
}

export interface ClusterLayout {
  clusters: Cluster[];
  /** True when every emergency is left out of `clusters`, to be shown as a pin. */
  hasEmergencyPins: boolean;
}

/** A power of two on a grid fixed to the globe, so that clusters stay in place during a pan. */
export function calculateCellSize({ west, south, east, north }: Bbox): number {
  const width = west <= east ? east - west : east - west + 360;
  const cellSize = Math.max(width, north - south) / MAX_CELLS_PER_AXIS;
  return 2 ** Math.ceil(Math.log2(Math.max(cellSize, MIN_CELL_SIZE_DEGREES)));
}

function sumGroups(groups: CellGroup[], getValue: (group: CellGroup) => number): number {
  return groups.reduce((sum, group) => sum + getValue(group), 0);
}

function countEmergencies(groups: CellGroup[]): number {
  return sumGroups(groups, (group) => (group.is_emergency ? group.count : 0));
}

/** Makes one cluster of each square of `scale` by `scale` cells, at the centroid of its items. */
function mergeCells(groups: CellGroup[], cellSize: number, scale: number): Cluster[] {
  const groupsByClusterId = new Map<string, CellGroup[]>();
  for (const group of groups) {
    const columnIndex = Math.floor(group.column_index / scale);
    const rowIndex = Math.floor(group.row_index / scale);
    const id = `${Math.log2(cellSize * scale)}:${columnIndex}:${rowIndex}`;
    groupsByClusterId.set(id, [...(groupsByClusterId.get(id) ?? []), group]);
  }
  return [...groupsByClusterId].map(([id, members]) => {
    const count = sumGroups(members, (group) => group.count);
    return {
      id,
      lat: sumGroups(members, (group) => group.lat_sum) / count,
      lng: sumGroups(members, (group) => group.lng_sum) / count,
      count,
      emergency_count: countEmergencies(members),
    };
  });
}

/** Items on both sides of a cell's edge give two clusters at almost one spot; this joins them. */
function joinNeighbors(clusters: Cluster[], minDistanceDegrees: number): Cluster[] {
  const joinedClusters: Cluster[] = [];
  for (const cluster of clusters.toSorted(
    (a, b) => b.count - a.count || a.id.localeCompare(b.id),
  )) {
    const neighbor = joinedClusters.find(
      ({ lat, lng }) => Math.hypot(lat - cluster.lat, lng - cluster.lng) < minDistanceDegrees,
    );
    if (neighbor) {
      neighbor.count += cluster.count;
      neighbor.emergency_count += cluster.emergency_count;
    } else {
      joinedClusters.push({ ...cluster });
    }
  }
  return joinedClusters;
}

/** The finest merge with at most `maxCount` clusters, or else the coarsest. */
function mergeToFit(groups: CellGroup[], cellSize: number, maxCount: number): Cluster[] {
  for (let scale = 1; ; scale *= 2) {
    const minDistanceDegrees = cellSize * scale * MIN_CLUSTER_DISTANCE_CELLS;
    const clusters = joinNeighbors(mergeCells(groups, cellSize, scale), minDistanceDegrees);
    if (clusters.length <= maxCount || scale >= MAX_CELLS_PER_AXIS) return clusters;
  }
}

/** Emergencies are clustered last: only when they do not fit beside the coarsest clusters. */
export function layOutClusters(
  groups: CellGroup[],
  cellSize: number,
  maxMarkerCount: number,
): ClusterLayout {
  const remainingCount = maxMarkerCount - countEmergencies(groups);
  const otherGroups = groups.filter((group) => !group.is_emergency);
  const clusters = mergeToFit(otherGroups, cellSize, remainingCount);
  if (clusters.length <= remainingCount) return { clusters, hasEmergencyPins: true };
  return { clusters: mergeToFit(groups, cellSize, maxMarkerCount), hasEmergencyPins: false };
}
