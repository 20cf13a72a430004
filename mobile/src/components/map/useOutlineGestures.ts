import type { Position } from '@spoorbook/contract';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  clampZoom,
  type MapSize,
  type Offset,
  toOffset,
  toPosition,
  zoomAround,
} from '~/lib/map/camera';

/** Less than a scroll view's threshold, so that a drag on the map moves the map. */
const PAN_THRESHOLD_PIXELS = 6;
const CORNER_TOUCH_RADIUS_PIXELS = 22;
const REDRAW_INTERVAL_MS = 250;
const NO_CORNER = -1;

interface OutlineGestureOptions {
  liveCamera: SharedValue<Camera>;
  size: MapSize;
  draggableCorners: Position[];
  /** Called at intervals during a gesture, to draw the part of the map that it uncovers. */
  onCameraMove: (camera: Camera) => void;
  onCameraRest: (camera: Camera) => void;
  onTap: (position: Position) => void;
  onCornerDrag: (cornerIndex: number, position: Position) => void;
  onCornerDrop: (cornerIndex: number, position: Position) => void;
}

function findTouchedCornerIndex(corners: Position[], touch: Offset, camera: Camera): number {
  'worklet';
  const distances = corners.map((corner) => {
    const { x, y } = toOffset(corner, camera);
    return Math.hypot(x - touch.x, y - touch.y);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= CORNER_TOUCH_RADIUS_PIXELS ? distances.indexOf(minDistance) : NO_CORNER;
}

/** Returns true at most once in each REDRAW_INTERVAL_MS. */
function claimRedraw(lastRedrawTime: SharedValue<number>): boolean {
  'worklet';
  const isDue = Date.now() - lastRedrawTime.get() >= REDRAW_INTERVAL_MS;
  if (isDue) {
    lastRedrawTime.set(Date.now());
  }
  return isDue;
}

/** Returns the outline map's tap, pan and pinch gestures. They run on the UI thread. */
export function useOutlineGestures({
  liveCamera,
  size,
  draggableCorners,
  onCameraMove,
  onCameraRest,
  onTap,
  onCornerDrag,
  onCornerDrop,
}: OutlineGestureOptions) {
  const touchedCornerIndex = useSharedValue(NO_CORNER);
  const lastRedrawTime = useSharedValue(0);

  const toTouchOffset = (x: number, y: number): Offset => {
    'worklet';
    return { x: x - size.width / 2, y: y - size.height / 2 };
  };
  const toTouchPosition = (x: number, y: number): Position => {
    'worklet';
    return toPosition(toTouchOffset(x, y), liveCamera.get());
  };
  const moveCamera = (camera: Camera) => {
    'worklet';
    liveCamera.set(camera);
    if (claimRedraw(lastRedrawTime)) {
      scheduleOnRN(onCameraMove, camera);
    }
  };

  const tap = Gesture.Tap()
    .maxDistance(PAN_THRESHOLD_PIXELS)
    .onStart(({ x, y }) => {
      if (touchedCornerIndex.get() === NO_CORNER) {
        scheduleOnRN(onTap, toTouchPosition(x, y));
      }
    });

  const pan = Gesture.Pan()
    .minDistance(PAN_THRESHOLD_PIXELS)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      touchedCornerIndex.set(
        findTouchedCornerIndex(draggableCorners, toTouchOffset(x, y), liveCamera.get()),
      );
    })
    .onStart(({ numberOfPointers }) => {
      // A pinch that begins on a corner moves the map.
      if (numberOfPointers > 1) {
        touchedCornerIndex.set(NO_CORNER);
      }
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (touchedCornerIndex.get() === NO_CORNER) {
        const camera = liveCamera.get();
        moveCamera({ centre: toPosition({ x: -changeX, y: -changeY }, camera), zoom: camera.zoom });
      } else {
        scheduleOnRN(onCornerDrag, touchedCornerIndex.get(), toTouchPosition(x, y));
      }
    })
    .onEnd(({ x, y }) => {
      if (touchedCornerIndex.get() === NO_CORNER) {
        scheduleOnRN(onCameraRest, liveCamera.get());
      } else {
        scheduleOnRN(onCornerDrop, touchedCornerIndex.get(), toTouchPosition(x, y));
      }
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const camera = liveCamera.get();
      const zoom = clampZoom(camera.zoom + Math.log2(scaleChange), size);
      moveCamera(zoomAround(camera, zoom, toTouchOffset(focalX, focalY)));
    })
    .onEnd(() => {
      scheduleOnRN(onCameraRest, liveCamera.get());
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
