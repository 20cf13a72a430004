import type { Position } from '@spoorbook/contract';
import { area } from '@turf/area';
import { convex } from '@turf/convex';
import { lengthToDegrees, polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';
import { geoRotation } from 'd3-geo';

import {
  fromCoordinates,
  getCentroid,
  getDistanceMetres,
  listRingEdges,
  toCoordinates,
} from '../geometry';

export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 50;
export const MAX_EXTENT_KM = 100;
const MIN_WIDTH_METRES = 1;
const DEGREES_PER_METRE = lengthToDegrees(1, 'metres');

/** Metres in a plane around the polygon. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface SurveyArea {
  areaSquareMetres: number;
  /** The least width of the polygon in any direction. */
  widthMetres: number;
  /** The corners, rotated so that the least width lies along the y axis. */
  outline: PlanePoint[];
  toPosition: (point: PlanePoint) => Position;
}

type SurveyRefusal = 'tooFewCorners' | 'tooLarge' | 'selfCrossing' | 'noArea';

/**
 * Rotates the globe so that `centre` lies at 0°, 0°. Near that point both axes have the same scale,
 * and neither a pole nor the 180° meridian needs a special case.
 */
function createCentringRotation(centre: Position) {
  return geoRotation([-centre.lon, -centre.lat]);
}

function toPlanePoint([lon = NaN, lat = NaN]: number[]): PlanePoint {
  return { x: lon / DEGREES_PER_METRE, y: lat / DEGREES_PER_METRE };
}

function fromPlanePoint({ x, y }: PlanePoint, centre: Position): Position {
  return fromCoordinates(
    createCentringRotation(centre).invert([x * DEGREES_PER_METRE, y * DEGREES_PER_METRE]),
  );
}

function rotatePoint({ x, y }: PlanePoint, radians: number): PlanePoint {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** The least width of a convex polygon is always perpendicular to one of its edges. */
function findNarrowestDirection(hull: PlanePoint[]): { radians: number; widthMetres: number } {
  return listRingEdges(hull)
    .map(([start, end]) => {
      const radians = Math.atan2(end.y - start.y, end.x - start.x);
      const ordinates = hull.map((point) => rotatePoint(point, -radians).y);
      return { radians, widthMetres: Math.max(...ordinates) - Math.min(...ordinates) };
    })
    .reduce((narrowest, direction) =>
      direction.widthMetres < narrowest.widthMetres ? direction : narrowest,
    );
}

function exceedsMaxExtent(corners: Position[]): boolean {
  return corners.some((first) =>
    corners.some((second) => getDistanceMetres(first, second) > MAX_EXTENT_KM * 1000),
  );
}

/** Returns the measures of the polygon with `corners`, or the reason that it cannot be surveyed. */
export function measureSurveyArea(corners: Position[]): SurveyArea | { refusal: SurveyRefusal } {
  // Turf would report a repeated corner, which a double tap creates, as a crossing.
  const distinctCorners = listRingEdges(corners)
    .filter(([start, end]) => getDistanceMetres(start, end) > 0)
    .map(([start]) => start);
  if (distinctCorners.length < MIN_CORNER_COUNT) {
    return { refusal: 'tooFewCorners' };
  }
  if (exceedsMaxExtent(distinctCorners)) {
    return { refusal: 'tooLarge' };
  }

  const centre = getCentroid(distinctCorners);
  const ring = distinctCorners.map(toCoordinates).map(createCentringRotation(centre));
  const shape = polygon([[...ring, ...ring.slice(0, 1)]]);
  const hull = convex(shape)?.geometry.coordinates[0]?.map(toPlanePoint);
  const direction = hull && findNarrowestDirection(hull);
  if (direction === undefined || direction.widthMetres < MIN_WIDTH_METRES) {
    return { refusal: 'noArea' };
  }
  if (kinks(shape).features.length > 0) {
    return { refusal: 'selfCrossing' };
  }
  return {
    areaSquareMetres: area(shape),
    widthMetres: direction.widthMetres,
    outline: ring.map((corner) => rotatePoint(toPlanePoint(corner), -direction.radians)),
    toPosition: (point) => fromPlanePoint(rotatePoint(point, direction.radians), centre),
  };
}

/** Returns the positions that lie `x` metres east and `y` metres north of `centre`. */
export function placeOutline(outline: PlanePoint[], centre: Position): Position[] {
  return outline.map((point) => fromPlanePoint(point, centre));
}

export function createSquare(centre: Position, sideMetres: number): Position[] {
  const half = sideMetres / 2;
  const outline = [
    { x: -half, y: half },
    { x: half, y: half },
    { x: half, y: -half },
    { x: -half, y: -half },
  ];
  return placeOutline(outline, centre);
}
