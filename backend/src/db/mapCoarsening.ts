import type { RecordPoint } from '@spoorbook/contract';

import { getCellCentre, getCoarseningMask } from './gridCells';

export const MAX_MAP_POINTS = 2000;

export type CellCount = [cellId: number, recordCount: number];

/** Returns the smallest cell size, from `minCellSize` up, that gives at most MAX_MAP_POINTS cells. */
export function chooseCellSize(cellIds: readonly number[], minCellSize: number): number {
  for (let cellSize = minCellSize; ; cellSize *= 2) {
    const mask = getCoarseningMask(cellSize);
    if (new Set(cellIds.map((cellId) => cellId & mask)).size <= MAX_MAP_POINTS) {
      return cellSize;
    }
  }
}

/** Converts `cellCounts` to at most MAX_MAP_POINTS points by merging cells. No count is dropped. */
export function coarsenToPoints(
  cellCounts: readonly CellCount[],
  minCellSize = 1,
): { points: RecordPoint[]; cellSize: number } {
  const cellIds = cellCounts.map(([cellId]) => cellId);
  const cellSize = chooseCellSize(cellIds, minCellSize);
  const mask = getCoarseningMask(cellSize);
  const mergedCounts = new Map<number, number>();
  for (const [cellId, recordCount] of cellCounts) {
    mergedCounts.set(cellId & mask, (mergedCounts.get(cellId & mask) ?? 0) + recordCount);
  }
  const points = [...mergedCounts].map(([cellId, count]) => {
    const { lat, lon } = getCellCentre(cellId, cellSize);
    return { lat, lon, count };
  });
  return { points, cellSize };
}
