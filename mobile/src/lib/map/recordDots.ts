import type { Position, RecordPoint } from '@spoorbook/contract';

import { type Camera, getMetresPerPixel, isOffsetVisible, type MapSize, toOffset } from './camera';

const CLUSTER_SIZE_PIXELS = 7;
const MIN_RADIUS_PIXELS = 3;
const MAX_RADIUS_PIXELS = 9;
const RADIUS_PIXELS_PER_POWER_OF_TEN = 1.5;

interface RecordDot {
  position: Position;
  count: number;
  radiusPixels: number;
  radiusMetres: number;
}

/** Returns the dots in view. Points that would overlap share a dot, at the largest of them. */
export function getRecordDots(points: RecordPoint[], camera: Camera, size: MapSize): RecordDot[] {
  // A fixed origin and whole zoom levels keep the clusters stable while the map moves.
  const clusterCamera = { centre: { lat: 0, lon: 0 }, zoom: Math.round(camera.zoom) };
  const clusters = new Map<string, RecordPoint>();
  for (const point of [...points].sort((first, second) => second.count - first.count)) {
    const { x, y } = toOffset(point, clusterCamera);
    const key = `${Math.floor(x / CLUSTER_SIZE_PIXELS)},${Math.floor(y / CLUSTER_SIZE_PIXELS)}`;
    const cluster = clusters.get(key);
    clusters.set(key, cluster ? { ...cluster, count: cluster.count + point.count } : point);
  }
  return [...clusters.values()]
    .filter((cluster) => isOffsetVisible(toOffset(cluster, camera), size))
    .map(({ count, ...position }) => {
      const radiusPixels = Math.min(
        MIN_RADIUS_PIXELS + RADIUS_PIXELS_PER_POWER_OF_TEN * Math.log10(count),
        MAX_RADIUS_PIXELS,
      );
      const radiusMetres = radiusPixels * getMetresPerPixel(position.lat, camera.zoom);
      return { position, count, radiusPixels, radiusMetres };
    });
}
