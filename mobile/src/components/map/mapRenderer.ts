import type { Position, RecordPoint } from '@spoorbook/contract';
import type { Ref } from 'react';

import type { Area } from '~/lib/area';
import type { Camera, MapSize } from '~/lib/map/camera';

export interface MapFeatures {
  points?: RecordPoint[];
  circle?: Area;
  /** The corners of a polygon. They are draggable when `onCornerMove` is set. */
  corners?: Position[];
  lines?: Position[][];
}

export interface MapHandlers {
  onPress?: (position: Position) => void;
  onCornerMove?: (cornerIndex: number, position: Position) => void;
}

export interface MapRendererHandle {
  moveCamera(camera: Camera, isAnimated: boolean): void;
}

/** The interface that Google Maps and the outline map both implement for GeoMap. */
export interface MapRendererProps extends MapHandlers {
  ref: Ref<MapRendererHandle>;
  features: MapFeatures;
  size: MapSize;
  /** The camera at rest. A renderer starts from it, and later moves only through `ref`. */
  camera: Camera;
  /** Called when a pan or pinch by the user has ended. */
  onGestureEnd: (camera: Camera) => void;
}

export const CAMERA_ANIMATION_MS = 200;
export const AREA_FILL_OPACITY = 0.15;
export const DOT_FILL_OPACITY = 0.7;
export const STROKE_WIDTH = 2;
export const CORNER_RADIUS_PIXELS = 8;
/** Drawn beyond each edge, so that a pan has something to uncover before the next redraw. */
export const OVERSCAN_PIXELS = 140;

export function addOverscan({ width, height }: MapSize): MapSize {
  return { width: width + 2 * OVERSCAN_PIXELS, height: height + 2 * OVERSCAN_PIXELS };
}
