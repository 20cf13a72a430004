import type { Position } from '@spoorbook/contract';

import { type Camera, getMetresPerPixel } from './camera';
import { getCentroid, getDistanceMetres, listRingEdges } from '../geometry';
import { formatDistance } from '../quantities';

const MIN_LABELLED_EDGE_PIXELS = 64;

interface EdgeLabel {
  position: Position;
  text: string;
}

/** Returns the length of each polygon edge that is long enough on screen to carry a label. */
export function getEdgeLabels(corners: Position[], { zoom }: Camera): EdgeLabel[] {
  // The ring of two corners has the same edge twice.
  const edges = listRingEdges(corners).slice(corners.length === 2 ? 1 : 0);
  return edges.flatMap(([start, end]) => {
    const lengthMetres = getDistanceMetres(start, end);
    return lengthMetres / getMetresPerPixel(start.lat, zoom) < MIN_LABELLED_EDGE_PIXELS
      ? []
      : [{ position: getCentroid([start, end]), text: formatDistance(lengthMetres) }];
  });
}
