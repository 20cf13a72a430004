import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { gridLatitudeSchema, gridLongitudeSchema, roundToGrid } from '../src';

const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('roundToGrid', () => {
  it('rounds to the nearest 0.1 degree', () => {
    expect(roundToGrid({ lat: 51.5237, lon: -0.1585 })).toEqual({ lat: 51.5, lon: -0.2 });
  });

  it('rounds halves away from zero', () => {
    expect(roundToGrid({ lat: 1.15, lon: -1.15 })).toEqual({ lat: 1.2, lon: -1.2 });
  });

  it('never returns negative zero', () => {
    expect(roundToGrid({ lat: -0.04, lon: -0 })).toEqual({ lat: 0, lon: 0 });
  });

  it('returns -180 for a longitude that rounds to +180', () => {
    expect(roundToGrid({ lat: 0, lon: 179.97 }).lon).toBe(-180);
  });

  it('is idempotent', () => {
    const property = fc.property(positionArbitrary, (position) => {
      expect(roundToGrid(roundToGrid(position))).toEqual(roundToGrid(position));
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns coordinates that the grid schemas accept', () => {
    const property = fc.property(positionArbitrary, (position) => {
      const { lat, lon } = roundToGrid(position);
      expect(gridLatitudeSchema.safeParse(lat).success).toBe(true);
      expect(gridLongitudeSchema.safeParse(lon).success).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('gridLatitudeSchema', () => {
  it('rejects an off-grid latitude', () => {
    expect(gridLatitudeSchema.safeParse(51.52).success).toBe(false);
  });
});
