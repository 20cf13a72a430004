import {
  GRID_CELLS_PER_DEGREE,
  type Position,
  toGridIndex,
  wrapLongitudeIndex,
} from '@spoorbook/contract';

const EQUATOR_ROW = 90 * GRID_CELLS_PER_DEGREE;
const LAST_ROW = 2 * EQUATOR_ROW;
const PRIME_MERIDIAN_COLUMN = 180 * GRID_CELLS_PER_DEGREE;
const COLUMN_COUNT = 2 * PRIME_MERIDIAN_COLUMN;
const LAST_COLUMN = COLUMN_COUNT - 1;
/** A cell id is `row * ROW_STRIDE + column`. The power of two lets a bit mask coarsen it. */
const ROW_STRIDE = 4096;
const MEAN_EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_CELL = Math.PI / 180 / GRID_CELLS_PER_DEGREE;

export interface Circle {
  centre: Position;
  radiusKm: number;
}

/** Inclusive bounds. */
type IndexRange = [first: number, last: number];

/** Returns the id of the 0.1° grid point nearest to `position`. */
export function toCellId({ lat, lon }: Position): number {
  const row = toGridIndex(lat) + EQUATOR_ROW;
  const column = wrapLongitudeIndex(toGridIndex(lon)) + PRIME_MERIDIAN_COLUMN;
  return row * ROW_STRIDE + column;
}

function splitCellId(cellId: number): { row: number; column: number } {
  return { row: Math.floor(cellId / ROW_STRIDE), column: cellId % ROW_STRIDE };
}

/**
 * Returns the bit mask that maps a cell id to the south-west cell of its block of
 * `cellSize` × `cellSize` cells. `cellSize` must be a power of two.
 */
export function getCoarseningMask(cellSize: number): number {
  return ~((cellSize - 1) * ROW_STRIDE + (cellSize - 1));
}

/** Returns the centre of the block of `cellSize` × `cellSize` cells that starts at `cellId`. */
export function getCellCentre(cellId: number, cellSize = 1): Position {
  const { row, column } = splitCellId(cellId);
  const centreRow = (row + Math.min(row + cellSize - 1, LAST_ROW)) / 2;
  const centreColumn = (column + Math.min(column + cellSize - 1, LAST_COLUMN)) / 2;
  return {
    lat: (centreRow - EQUATOR_ROW) / GRID_CELLS_PER_DEGREE,
    lon: (centreColumn - PRIME_MERIDIAN_COLUMN) / GRID_CELLS_PER_DEGREE,
  };
}

/** Returns the columns within `halfWidth` of `centreColumn`, split at the 180° meridian. */
function getColumnRanges(centreColumn: number, halfWidth: number): IndexRange[] {
  if (halfWidth >= COLUMN_COUNT / 2) {
    return [[0, LAST_COLUMN]];
  }
  const west = (centreColumn - halfWidth + COLUMN_COUNT) % COLUMN_COUNT;
  const east = (centreColumn + halfWidth) % COLUMN_COUNT;
  if (west <= east) {
    return [[west, east]];
  }
  return [
    [0, east],
    [west, LAST_COLUMN],
  ];
}

/** Returns the ids of the grid points whose great-circle distance from the centre is in range. */
function getCircleCellRanges({ centre, radiusKm }: Circle): IndexRange[] {
  const { row: centreRow, column: centreColumn } = splitCellId(toCellId(centre));
  const centreLatitude = (centreRow - EQUATOR_ROW) * RADIANS_PER_CELL;
  const angularRadius = radiusKm / MEAN_EARTH_RADIUS_KM;
  const halfHeight = Math.floor(angularRadius / RADIANS_PER_CELL);
  const lastRow = Math.min(centreRow + halfHeight, LAST_ROW);

  const ranges: IndexRange[] = [];
  for (let row = Math.max(centreRow - halfHeight, 0); row <= lastRow; row++) {
    const latitude = (row - EQUATOR_ROW) * RADIANS_PER_CELL;
    // The spherical law of cosines, solved for the longitude difference. The cosine is below -1
    // when the circle contains the whole parallel.
    const cosine =
      (Math.cos(angularRadius) - Math.sin(centreLatitude) * Math.sin(latitude)) /
      (Math.cos(centreLatitude) * Math.cos(latitude));
    const halfWidth = cosine <= -1 ? Infinity : Math.floor(Math.acos(cosine) / RADIANS_PER_CELL);
    for (const [west, east] of getColumnRanges(centreColumn, halfWidth)) {
      ranges.push([row * ROW_STRIDE + west, row * ROW_STRIDE + east]);
    }
  }
  return ranges;
}

export function listCircleCellIds(circle: Circle): number[] {
  return getCircleCellRanges(circle).flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

/** Formats the cell ids inside `circle` as a PostgreSQL `int4multirange` literal. */
export function formatCircleCells(circle: Circle): string {
  const ranges = getCircleCellRanges(circle).map(([first, last]) => `[${first},${last}]`);
  return `{${ranges.join(',')}}`;
}
