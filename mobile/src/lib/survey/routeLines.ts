import type { PlanePoint } from './surveyArea';
import { listRingEdges } from '../geometry';

/** A corner of the outline, or a point where a transect meets it. */
interface BoundaryNode {
  point: PlanePoint;
  /** Where the same piece of transect meets the outline again. Undefined for a corner. */
  oppositeEnd?: BoundaryNode;
  next?: BoundaryNode;
  previous?: BoundaryNode;
}

/** Returns the points where an edge meets the transects, in order from `start` to `end`. */
function intersectEdge(start: PlanePoint, end: PlanePoint, ordinates: number[]): PlanePoint[] {
  // Half-open, so that a transect through a corner meets the outline an even number of times.
  const points = ordinates
    .filter((y) => y >= Math.min(start.y, end.y) && y < Math.max(start.y, end.y))
    .map((y) => ({ x: start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y), y }));
  return start.y < end.y ? points : points.reverse();
}

/** Links all nodes around the outline, and returns the transect ends in order of y, then x. */
function clipTransects(outline: PlanePoint[], ordinates: number[]): BoundaryNode[] {
  const boundary: BoundaryNode[] = [];
  const transectEnds: BoundaryNode[] = [];
  for (const [start, end] of listRingEdges(outline)) {
    const nodes = intersectEdge(start, end, ordinates).map((point) => ({ point }));
    boundary.push({ point: start }, ...nodes);
    transectEnds.push(...nodes);
  }
  for (const [node, nextNode] of listRingEdges(boundary)) {
    node.next = nextNode;
    nextNode.previous = node;
  }
  transectEnds.sort(
    (first, second) => first.point.y - second.point.y || first.point.x - second.point.x,
  );
  // Along a transect, the ends alternate between entering and leaving the polygon.
  transectEnds.forEach((node, index) => {
    node.oppositeEnd = transectEnds[index % 2 === 0 ? index + 1 : index - 1];
  });
  return transectEnds;
}

/** Follows the outline from `start` up to and including the next transect end. */
function followOutline(start: BoundaryNode, direction: 'next' | 'previous'): BoundaryNode[] {
  const node = start[direction];
  if (node === undefined) {
    return [];
  }
  return node.oppositeEnd ? [node] : [node, ...followOutline(node, direction)];
}

/**
 * Clips a horizontal transect at each of `ordinates` (ascending) to `outline`, and joins the pieces
 * back and forth along the outline. A concave outline can need several lines.
 */
export function traceRouteLines(outline: PlanePoint[], ordinates: number[]): PlanePoint[][] {
  const transectEnds = clipTransects(outline, ordinates);
  const unvisitedEnds = new Set(transectEnds);
  const isUnvisited = (node?: BoundaryNode) => node !== undefined && unvisitedEnds.has(node);

  const traceLine = (firstEnd: BoundaryNode): PlanePoint[] => {
    const nodes = [firstEnd];
    let entry: BoundaryNode | undefined = firstEnd;
    while (entry?.oppositeEnd) {
      const exit: BoundaryNode = entry.oppositeEnd;
      unvisitedEnds.delete(entry);
      unvisitedEnds.delete(exit);
      const connector = [followOutline(exit, 'next'), followOutline(exit, 'previous')].find(
        (path) => isUnvisited(path.at(-1)),
      );
      nodes.push(exit, ...(connector ?? []));
      entry = connector?.at(-1);
    }
    return nodes.map(({ point }) => point);
  };

  return transectEnds.flatMap((node) => (isUnvisited(node) ? [traceLine(node)] : []));
}
