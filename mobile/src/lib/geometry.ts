import type { Position } from '@spoorbook/contract';
import { distance } from '@turf/distance';
import { geoCentroid } from 'd3-geo';

import { wrapLongitude } from './map/camera';

/** Converts to GeoJSON's longitude-first order. */
export function toCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

export function fromCoordinates([lon = NaN, lat = NaN]: number[]): Position {
  return { lat, lon: wrapLongitude(lon) };
}

export function getDistanceMetres(start: Position, end: Position): number {
  return distance(toCoordinates(start), toCoordinates(end), { units: 'metres' });
}

export function getCentroid(positions: Position[]): Position {
  return fromCoordinates(
    geoCentroid({ type: 'MultiPoint', coordinates: positions.map(toCoordinates) }),
  );
}

/** Pairs each vertex with the next, and the last with the first. */
export function listRingEdges<Vertex>(vertices: Vertex[]): [Vertex, Vertex][] {
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length] ?? vertex,
  ]);
}
