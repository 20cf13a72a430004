import type { Position, RecordPoint } from '@spoorbook/contract';

import { toOffset } from './camera';

const CLUSTER_SIZE_PIXELS = 7;
const MIN_RADIUS_PIXELS = 3;
const MAX_RADIUS_PIXELS = 9;

export interface RecordDot {
  position: Position;
  count: number;
  radiusPixels: number;
}

/** Merges the points that would overlap at `zoom`. A dot stands at its largest point. */
export function getRecordDots(points: RecordPoint[], zoom: number): RecordDot[] {
  // A fixed origin and whole zoom levels keep the clusters stable while the map moves.
  const clusterCamera = { centre: { lat: 0, lon: 0 }, zoom: Math.round(zoom) };
  const clusters = new Map<string, RecordPoint>();
  for (const point of [...points].sort((first, second) => second.count - first.count)) {
    const { x, y } = toOffset(point, clusterCamera);
    const key = `${Math.floor(x / CLUSTER_SIZE_PIXELS)},${Math.floor(y / CLUSTER_SIZE_PIXELS)}`;
    const cluster = clusters.get(key);
    clusters.set(key, cluster ? { ...cluster, count: cluster.count + point.count } : point);
  }
  return [...clusters.values()].map(({ count, ...position }) => ({
    position,
    count,
    radiusPixels: Math.min(MIN_RADIUS_PIXELS + 1.5 * Math.log10(count), MAX_RADIUS_PIXELS),
  }));
}
