import {
  type Camera,
  getPixelsPerDegree,
  type MapSize,
  toOffset,
  toPosition,
  wrapLongitude,
} from './camera';

const MAX_GRID_SPACING_PIXELS = 170;
/** Steps above 10° divide 180, so that the meridians stay evenly spaced across the date line. */
const WORLD_GRID_STEPS = [60, 30, 20];

interface GridLine {
  /** Pixels from the centre of the map, across the line. */
  offset: number;
  label: string;
}

/** Returns the largest of 1, 2 and 5 times a power of ten that does not exceed `limit`. */
export function roundDownToScaleStep(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

function listGridDegrees(from: number, to: number, pixelLength: number): number[] {
  const maxStep = ((to - from) * MAX_GRID_SPACING_PIXELS) / pixelLength;
  const step =
    WORLD_GRID_STEPS.find((degrees) => degrees <= maxStep) ?? roundDownToScaleStep(maxStep);
  const firstIndex = Math.ceil(from / step);
  const lineCount = Math.ceil(to / step) - firstIndex;
  return Array.from({ length: lineCount }, (_, index) => (firstIndex + index) * step);
}

function formatDegrees(degrees: number, negativeSuffix: string, positiveSuffix: string): string {
  const magnitude = Number(Math.abs(degrees).toFixed(6));
  if (magnitude === 0 || magnitude === 180) {
    return `${magnitude}°`;
  }
  return `${magnitude}° ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

export function getMeridians(camera: Camera, size: MapSize): GridLine[] {
  const { lon: centreLon } = camera.centre;
  const scale = getPixelsPerDegree(camera.zoom);
  const halfSpan = size.width / 2 / scale;
  return listGridDegrees(centreLon - halfSpan, centreLon + halfSpan, size.width).map((lon) => ({
    offset: (lon - centreLon) * scale,
    label: formatDegrees(wrapLongitude(lon), 'W', 'E'),
  }));
}

export function getParallels(camera: Camera, size: MapSize): GridLine[] {
  const south = toPosition({ x: 0, y: size.height / 2 }, camera).lat;
  const north = toPosition({ x: 0, y: -size.height / 2 }, camera).lat;
  return listGridDegrees(south, north, size.height).map((lat) => ({
    offset: toOffset({ lat, lon: camera.centre.lon }, camera).y,
    label: formatDegrees(lat, 'S', 'N'),
  }));
}
