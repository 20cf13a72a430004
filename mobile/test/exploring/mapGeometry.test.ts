import * as fc from 'fast-check';

import { getAreaOutline } from '~/lib/area';
import { getDistanceMetres } from '~/lib/geometry';
import {
  fitCamera,
  getMetresPerPixel,
  isOffsetVisible,
  toOffset,
  toPathOffsets,
  toPosition,
  zoomAround,
} from '~/lib/map/camera';
import { getRecordDots } from '~/lib/map/recordDots';
import { getMeridians } from '~/lib/map/scale';
import { getCountryNames, getLandPaths } from '~/lib/map/worldOutline';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };
const SIZE = { width: 360, height: 300 };

const centreArbitrary = fc.record({
  lat: fc.integer({ min: -82, max: 82 }),
  lon: fc.oneof(fc.constant(-180), fc.integer({ min: -180, max: 179 })),
});
const cameraArbitrary = fc.record({
  centre: centreArbitrary,
  zoom: fc.integer({ min: 5, max: 18 }),
});
const offsetArbitrary = fc.record({
  x: fc.integer({ min: -180, max: 180 }),
  y: fc.integer({ min: -150, max: 150 }),
});

describe('camera', () => {
  it('keeps the position under a pinch in place', () => {
    fc.assert(
      fc.property(cameraArbitrary, offsetArbitrary, (camera, anchor) => {
        const offset = toOffset(
          toPosition(anchor, camera),
          zoomAround(camera, camera.zoom + 1, anchor),
        );

        expect(offset).toEqual({ x: expect.closeTo(anchor.x), y: expect.closeTo(anchor.y) });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has a scale that agrees with the great-circle distance', () => {
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const expectedMetres = getDistanceMetres(camera.centre, toPosition({ x: 1, y: 0 }, camera));

        expect(getMetresPerPixel(camera.centre.lat, camera.zoom) / expectedMetres).toBeCloseTo(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fits a circle closely, also across the 180° meridian and at high latitudes', () => {
    fc.assert(
      fc.property(centreArbitrary, fc.integer({ min: 10, max: 200 }), (centre, radiusKm) => {
        const outline = getAreaOutline({ centre, radiusKm });
        const offsets = toPathOffsets(outline, fitCamera(outline, SIZE));

        expect(offsets.filter((offset) => !isOffsetVisible(offset, SIZE))).toEqual([]);
        expect(Math.max(...offsets.map(({ x }) => x))).toBeGreaterThan(SIZE.width / 4);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fits a single position at maxZoom', () => {
    expect(fitCamera([{ lat: 0, lon: 12 }], SIZE, 6)).toEqual({
      centre: { lat: 0, lon: 12 },
      zoom: 6,
    });
  });
});

describe('outline map', () => {
  it('labels the meridians on both sides of 180°', () => {
    const meridians = getMeridians({ centre: { lat: 0, lon: -180 }, zoom: 5 }, SIZE);

    expect(meridians.map(({ label }) => label)).toEqual(['175° E', '180°', '175° W']);
  });

  it('draws land that lies across the 180° meridian from the camera', () => {
    const eastOfNewZealand = { centre: { lat: -38, lon: -179.5 }, zoom: 6 };

    expect(getLandPaths(eastOfNewZealand, SIZE)).not.toHaveLength(0);
  });

  it('draws no land in the open ocean', () => {
    expect(getLandPaths({ centre: { lat: -45, lon: -130 }, zoom: 7 }, SIZE)).toEqual([]);
  });

  it('names the countries in view', () => {
    const labels = getCountryNames({ centre: { lat: 51, lon: 10 }, zoom: 7 }, SIZE);

    expect(labels.map(({ name }) => name)).toEqual(['Germany']);
  });

  it('merges overlapping record points at the largest of them', () => {
    const points = [
      { lat: 51, lon: 10, count: 2 },
      { lat: 51.1, lon: 10, count: 5 },
    ];

    expect(getRecordDots(points, { centre: { lat: 51, lon: 10 }, zoom: 1 }, SIZE)).toMatchObject([
      { position: { lat: 51.1, lon: 10 }, count: 7 },
    ]);
  });
});
