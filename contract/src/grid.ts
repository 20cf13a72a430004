import { z } from 'zod';

export const GRID_CELLS_PER_DEGREE = 10;

/** Absorbs binary floating-point error when a scaled coordinate is compared with a boundary. */
const GRID_TOLERANCE = 1e-9;

export interface Position {
  lat: number;
  lon: number;
}

/** Returns the index of the nearest 0.1° grid line. Halves round away from zero; never -0. */
export function toGridIndex(degrees: number): number {
  const magnitude = Math.round(Math.abs(degrees) * GRID_CELLS_PER_DEGREE + GRID_TOLERANCE);
  return magnitude === 0 ? 0 : Math.sign(degrees) * magnitude;
}

/** Wraps a longitude grid index into [-1800, 1800). */
export function wrapLongitudeIndex(index: number): number {
  const indexCount = 360 * GRID_CELLS_PER_DEGREE;
  return index - indexCount * Math.floor((index + indexCount / 2) / indexCount);
}

/** Rounds `position` to the 0.1° grid. The longitude of the result is in [-180, 180). */
export function roundToGrid(position: Position): Position {
  return {
    lat: toGridIndex(position.lat) / GRID_CELLS_PER_DEGREE,
    lon: wrapLongitudeIndex(toGridIndex(position.lon)) / GRID_CELLS_PER_DEGREE,
  };
}

function isOnGrid(degrees: number): boolean {
  return Math.abs(degrees * GRID_CELLS_PER_DEGREE - toGridIndex(degrees)) < GRID_TOLERANCE;
}

const OFF_GRID_MESSAGE = 'must be on the 0.1° grid';

export const gridLatitudeSchema = z.number().min(-90).max(90).refine(isOnGrid, OFF_GRID_MESSAGE);
export const gridLongitudeSchema = z.number().min(-180).max(180).refine(isOnGrid, OFF_GRID_MESSAGE);

export const MIN_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 200;
export const radiusKmSchema = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);
