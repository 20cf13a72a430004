import { roundToGrid } from '@spoorbook/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDistanceKm } from './support/distance';
import { type Circle, getCellCentre, listCircleCellIds, toCellId } from '../../src/db/gridCells';
import { type CellCount, coarsenToPoints, MAX_MAP_POINTS } from '../../src/db/mapCoarsening';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

function createDegreesArbitrary(maxIndex: number) {
  const nearLimit = fc.integer({ min: maxIndex - 25, max: maxIndex });
  return fc
    .oneof(
      fc.integer({ min: -maxIndex, max: maxIndex }),
      nearLimit,
      nearLimit.map((index) => -index),
    )
    .map((index) => index / 10);
}

/** Biased towards the poles and the 180° meridian. */
const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(900),
  lon: createDegreesArbitrary(1800),
});

function listCellIdsByDistance({ centre, radiusKm }: Circle): number[] {
  const cellIds = [];
  const centreIndex = Math.round(centre.lat * 10);
  for (let row = Math.max(centreIndex - 20, -900); row <= Math.min(centreIndex + 20, 900); row++) {
    for (let column = -1800; column < 1800; column++) {
      const position = { lat: row / 10, lon: column / 10 };
      if (getDistanceKm(centre, position) <= radiusKm) {
        cellIds.push(toCellId(position));
      }
    }
  }
  return cellIds;
}

describe('grid cells', () => {
  it('converts a grid position to a cell id and back', () => {
    const property = fc.property(positionArbitrary, (position) => {
      expect(getCellCentre(toCellId(position))).toEqual(roundToGrid(position));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('lists exactly the cells within the radius of a circle', () => {
    const circleArbitrary = fc.record({
      centre: positionArbitrary,
      radiusKm: fc.integer({ min: 10, max: 200 }),
    });
    const property = fc.property(circleArbitrary, (circle) => {
      expect(listCircleCellIds(circle).join()).toBe(listCellIdsByDistance(circle).join());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('coarsenToPoints', () => {
  const positions = fc.sample(positionArbitrary, { seed: 5, numRuns: 30_000 });
  const { points, cellSize } = coarsenToPoints(
    positions.map((position): CellCount => [toCellId(position), 1]),
  );

  it('bounds the number of points', () => {
    expect(points.length).toBeLessThanOrEqual(MAX_MAP_POINTS);
  });

  it('keeps the total count', () => {
    expect(points.reduce((sum, { count }) => sum + count, 0)).toBe(positions.length);
  });

  it('returns valid coordinates at the poles and the 180° meridian', () => {
    expect(points.filter(({ lat, lon }) => Math.abs(lat) > 90 || Math.abs(lon) > 180)).toEqual([]);
  });

  it('has a point within half a cell of every position', () => {
    const maxOffset = cellSize / 20;
    const uncovered = positions
      .slice(0, 1000)
      .map(roundToGrid)
      .filter(({ lat, lon }) =>
        points.every(
          (point) => Math.max(Math.abs(point.lat - lat), Math.abs(point.lon - lon)) > maxOffset,
        ),
      );
    expect(uncovered).toEqual([]);
  });
});
