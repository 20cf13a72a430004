import type { Position } from '@spoorbook/contract';
import { geoArea, geoContains } from 'd3-geo';
import * as fc from 'fast-check';

import { getCentroid, getDistanceMetres, listRingEdges, toCoordinates } from '~/lib/geometry';
import { traceRouteLines } from '~/lib/survey/routeLines';
import {
  createSquare,
  measureSurveyArea,
  placeOutline,
  type PlanePoint,
  type SurveyArea,
} from '~/lib/survey/surveyArea';
import { estimateEffort, MAX_DRAWN_TRANSECTS, planRoute } from '~/lib/survey/surveyPlan';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 40 };
const EARTH_RADIUS_METRES = 6_371_008.8;
const LONDON = { lat: 51.5, lon: -0.1 };
const SETTINGS = { spacingMetres: 100, speedKmPerHour: 4, stopMinutesPerKm: 0 };

/** Parses "x,y x,y …", in metres. */
function parseOutline(text: string): PlanePoint[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

const U_SHAPE = parseOutline('0,0 900,0 900,400 600,400 600,100 300,100 300,400 0,400');

function measureValidArea(corners: Position[]): SurveyArea {
  const area = measureSurveyArea(corners);
  if ('refusal' in area) {
    throw new Error(`Expected a valid polygon, got the refusal ${area.refusal}`);
  }
  return area;
}

function toSphericalPolygon(anticlockwiseCorners: Position[]) {
  const ring = [...anticlockwiseCorners, anticlockwiseCorners[0]].map(toCoordinates).reverse();
  return { type: 'Polygon' as const, coordinates: [ring] };
}

function listTransects(lines: PlanePoint[][]): [PlanePoint, PlanePoint][] {
  return lines
    .flatMap((line) => listRingEdges(line).slice(0, -1))
    .filter(([start, end]) => start.y === end.y);
}

const centreArbitrary = fc.record({
  lat: fc.integer({ min: -84, max: 84 }),
  lon: fc.oneof(fc.constant(-180), fc.integer({ min: -180, max: 179 })),
});

/** Star-shaped, so never self-crossing and usually concave. */
const polygonArbitrary = fc
  .tuple(
    centreArbitrary,
    fc.array(fc.integer({ min: 300, max: 2000 }), { minLength: 3, maxLength: 12 }),
  )
  .map(([centre, radii]) => {
    const outline = radii.map((radius, index) => {
      const radians = (2 * Math.PI * index) / radii.length;
      return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
    });
    return placeOutline(outline, centre);
  });

describe('estimateEffort', () => {
  it('gives 11 km and 165 minutes for a 1 km square anywhere on the map', () => {
    fc.assert(
      fc.property(centreArbitrary, (centre) => {
        const effort = estimateEffort(measureValidArea(createSquare(centre, 1000)), SETTINGS);

        expect(effort.lengthMetres).toBeCloseTo(11_000, 1);
        expect(effort.durationMinutes).toBeCloseTo(165, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('adds the stop time for each kilometre', () => {
    const area = measureValidArea(createSquare(LONDON, 1000));

    expect(estimateEffort(area, { ...SETTINGS, stopMinutesPerKm: 5 }).durationMinutes).toBeCloseTo(
      220,
    );
  });
});

describe('measureSurveyArea', () => {
  it('finds the least width of a diagonal rectangle', () => {
    const corners = placeOutline(parseOutline('0,0 1600,1200 1300,1600 -300,400'), LONDON);

    expect(measureValidArea(corners).widthMetres).toBeCloseTo(500, 1);
  });

  it('agrees with the spherical area from d3-geo', () => {
    fc.assert(
      fc.property(polygonArbitrary, (corners) => {
        const expectedArea = geoArea(toSphericalPolygon(corners)) * EARTH_RADIUS_METRES ** 2;

        expect(measureValidArea(corners).areaSquareMetres / expectedArea).toBeCloseTo(1, 4);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not depend on the direction in which the corners were drawn', () => {
    fc.assert(
      fc.property(polygonArbitrary, (corners) => {
        const expectedLength = estimateEffort(measureValidArea(corners), SETTINGS).lengthMetres;
        const reversedArea = measureValidArea([...corners].reverse());

        expect(estimateEffort(reversedArea, SETTINGS).lengthMetres).toBeCloseTo(expectedLength, 1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores a corner that is repeated at once', () => {
    const square = createSquare(LONDON, 1000);

    expect(measureValidArea([square[0], ...square]).widthMetres).toBeCloseTo(1000);
  });

  it.each([
    ['tooFewCorners', '0,0 100,0'],
    ['selfCrossing', '0,0 100,100 100,0 0,100'],
    ['noArea', '0,0 100,100 200,200'],
    ['tooLarge', '0,0 101000,0 0,100'],
  ])('returns the refusal %s for the corners %s', (refusal, outline) => {
    expect(measureSurveyArea(placeOutline(parseOutline(outline), LONDON))).toEqual({ refusal });
  });
});

describe('traceRouteLines', () => {
  it('splits a transect at the gap of a concave outline', () => {
    const transects = listTransects(traceRouteLines(U_SHAPE, [250])).filter(([{ y }]) => y === 250);

    expect(transects).toEqual([parseOutline('0,250 300,250'), parseOutline('600,250 900,250')]);
  });

  it('keeps each transect inside the polygon', () => {
    fc.assert(
      fc.property(polygonArbitrary, (corners) => {
        const area = measureValidArea(corners);
        const ordinates = Array.from({ length: 61 }, (_, index) => (index - 30) * 97 + 0.3);
        const transects = listTransects(traceRouteLines(area.outline, ordinates)).filter(
          ([{ y }]) => ordinates.includes(y),
        );
        const midpoints = transects.map((ends) =>
          toCoordinates(getCentroid(ends.map(area.toPosition))),
        );

        expect(midpoints).not.toHaveLength(0);
        expect(
          midpoints.filter((point) => !geoContains(toSphericalPolygon(corners), point)),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws transects whose lengths add up to the area divided by the spacing', () => {
    fc.assert(
      fc.property(polygonArbitrary, (corners) => {
        const area = measureValidArea(corners);
        const ordinates = Array.from({ length: 801 }, (_, index) => (index - 400) * 10 + 0.3);
        const totalLength = listTransects(traceRouteLines(area.outline, ordinates))
          .filter(([{ y }]) => ordinates.includes(y))
          .reduce((sum, [start, end]) => sum + Math.abs(end.x - start.x), 0);

        expect(totalLength / (area.areaSquareMetres / 10)).toBeCloseTo(1, 1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('planRoute', () => {
  it('joins the ten transects of a square into one line', () => {
    const { lines } = planRoute(measureValidArea(createSquare(LONDON, 1000)), 100);

    const legLengths = listRingEdges(lines[0])
      .slice(0, -1)
      .map(([start, end]) => Math.round(getDistanceMetres(start, end)));
    expect(lines).toHaveLength(1);
    expect(legLengths).toEqual([...Array(9).fill([1000, 100]).flat(), 1000]);
  });

  it('draws one transect in a polygon narrower than the spacing', () => {
    const { lines } = planRoute(measureValidArea(createSquare(LONDON, 50)), 500);

    expect(lines.flat()).toHaveLength(2);
  });

  it('draws a bounded sample of the transects of a huge polygon', () => {
    const route = planRoute(measureValidArea(createSquare(LONDON, 70_000)), 10);

    expect(route).toMatchObject({ transectCount: 7000, drawingInterval: 70 });
    expect(route.lines.flat()).toHaveLength(2 * MAX_DRAWN_TRANSECTS);
  });
});
