import type { Position } from '@spoorbook/contract';

// Web Mercator with Google Maps' zoom levels. Gestures call the worklets on the UI thread.

export interface Camera {
  centre: Position;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Pixels from the centre of the map. `y` increases downwards. */
export interface Offset {
  x: number;
  y: number;
}

export const MAX_MAP_LATITUDE = 85;
export const MAX_ZOOM = 19;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_METRES = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORLD_CENTRE: Position = { lat: 20, lon: 10 };
/** Keeps fitted features clear of the buttons at the sides of a map. */
const HORIZONTAL_FIT_FRACTION = 0.6;
const VERTICAL_FIT_FRACTION = 0.66;

/** Wraps `lon` into [-180, 180). */
export function wrapLongitude(lon: number): number {
  'worklet';
  return lon - 360 * Math.floor((lon + 180) / 360);
}

function clampLatitude(lat: number): number {
  'worklet';
  return Math.min(Math.max(lat, -MAX_MAP_LATITUDE), MAX_MAP_LATITUDE);
}

/** Returns the Mercator ordinate of `lat`, in the same unit as a degree of longitude. */
function toMercatorY(lat: number): number {
  'worklet';
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function fromMercatorY(mercatorY: number): number {
  'worklet';
  return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the width in pixels of one degree of longitude. */
export function getPixelsPerDegree(zoom: number): number {
  'worklet';
  return (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / 360;
}

/** Projects the copy of `position` that is nearest to the camera's centre. */
export function toOffset(position: Position, { centre, zoom }: Camera): Offset {
  'worklet';
  const scale = getPixelsPerDegree(zoom);
  return {
    x: wrapLongitude(position.lon - centre.lon) * scale,
    y: (toMercatorY(centre.lat) - toMercatorY(position.lat)) * scale,
  };
}

export function toPosition({ x, y }: Offset, { centre, zoom }: Camera): Position {
  'worklet';
  const scale = getPixelsPerDegree(zoom);
  return {
    lat: clampLatitude(fromMercatorY(toMercatorY(centre.lat) - y / scale)),
    lon: wrapLongitude(centre.lon + x / scale),
  };
}

/** Returns the zoom at which the world is exactly as wide as the map. */
export function getMinZoom(size: MapSize): number {
  'worklet';
  return Math.log2(size.width / WORLD_SIZE_AT_ZOOM_0);
}

export function clampZoom(zoom: number, size: MapSize): number {
  'worklet';
  return Math.min(Math.max(zoom, getMinZoom(size)), MAX_ZOOM);
}

/** Changes the zoom of `camera` and keeps the position at `anchor` in place. */
export function zoomAround(camera: Camera, zoom: number, anchor: Offset): Camera {
  'worklet';
  const anchorCamera = { centre: toPosition(anchor, camera), zoom };
  return { centre: toPosition({ x: -anchor.x, y: -anchor.y }, anchorCamera), zoom };
}

/** Projects a line or ring in one piece, also where it crosses the edge of the world. */
export function toPathOffsets(positions: Position[], camera: Camera): Offset[] {
  const [start] = positions;
  if (start === undefined) {
    return [];
  }
  const startOffset = toOffset(start, camera);
  return positions.map((position) => {
    const { x, y } = toOffset(position, { centre: start, zoom: camera.zoom });
    return { x: startOffset.x + x, y: startOffset.y + y };
  });
}

export function isOffsetVisible({ x, y }: Offset, size: MapSize): boolean {
  return Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2;
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  const metresPerDegree = (EQUATOR_LENGTH_METRES / 360) * Math.cos(lat * RADIANS_PER_DEGREE);
  return metresPerDegree / getPixelsPerDegree(zoom);
}

/** Returns the shortest arc that contains every longitude: the complement of the widest gap. */
function getLongitudeArc(longitudes: number[]): { west: number; span: number } {
  const sorted = longitudes.map(wrapLongitude).sort((first, second) => first - second);
  const wrappedEast = Math.max(...sorted) - 360;
  const arcs = sorted.map((west, index) => ({
    west,
    span: 360 - (west - (sorted[index - 1] ?? wrappedEast)),
  }));
  return arcs.reduce((shortest, arc) => (arc.span < shortest.span ? arc : shortest));
}

/** Returns the closest camera, up to `maxZoom`, that shows `positions`. With none, the world. */
export function fitCamera(positions: Position[], size: MapSize, maxZoom = MAX_ZOOM): Camera {
  const worldCamera = { centre: WORLD_CENTRE, zoom: getMinZoom(size) };
  if (positions.length === 0) {
    return worldCamera;
  }
  const { west, span } = getLongitudeArc(positions.map(({ lon }) => lon));
  const ordinates = positions.map(({ lat }) => toMercatorY(clampLatitude(lat)));
  const south = Math.min(...ordinates);
  const north = Math.max(...ordinates);
  const scale = Math.min(
    (size.width * HORIZONTAL_FIT_FRACTION) / Math.abs(span),
    (size.height * VERTICAL_FIT_FRACTION) / (north - south),
  );
  const zoom = Math.min(Math.log2(scale / getPixelsPerDegree(0)), maxZoom);
  const centre = { lat: fromMercatorY((south + north) / 2), lon: wrapLongitude(west + span / 2) };
  return zoom > worldCamera.zoom ? { centre, zoom } : worldCamera;
}
