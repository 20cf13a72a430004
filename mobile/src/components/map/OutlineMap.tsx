import type { Position } from '@spoorbook/contract';
import { type ReactNode, useImperativeHandle, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { type Camera, type MapSize, toOffset } from '~/lib/map/camera';

import {
  addOverscan,
  CAMERA_ANIMATION_MS,
  type MapRendererProps,
  OVERSCAN_PIXELS,
} from './mapRenderer';
import { MAX_COASTLINE_ZOOM, OutlineBasemap } from './OutlineBasemap';
import { OutlineFeatures } from './OutlineFeatures';
import { useOutlineGestures } from './useOutlineGestures';
import { usePalette } from '../ui/usePalette';

interface MapLayerProps {
  drawnCamera: Camera;
  liveCamera: SharedValue<Camera>;
  /** Zoom levels added to `liveCamera` while a zoom button's animation runs. */
  zoomLag: SharedValue<number>;
  layerSize: MapSize;
  children: ReactNode;
}

/** Moves and scales a drawing made for `drawnCamera` on the UI thread, to follow `liveCamera`. */
function MapLayer({ drawnCamera, liveCamera, zoomLag, layerSize, children }: MapLayerProps) {
  const { width, height } = layerSize;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = toOffset(drawnCamera.centre, liveCamera.get());
    const scale = 2 ** (liveCamera.get().zoom + zoomLag.get() - drawnCamera.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[
        { position: 'absolute', left: -OVERSCAN_PIXELS, top: -OVERSCAN_PIXELS, width, height },
        transformStyle,
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Draws the bundled country outlines. It needs no key and no connection. */
export function OutlineMap({
  ref,
  features,
  size,
  camera,
  onGestureEnd,
  onPress,
  onCornerMove,
}: MapRendererProps) {
  const palette = usePalette();
  const liveCamera = useSharedValue(camera);
  const zoomLag = useSharedValue(0);
  const [drawnCamera, setDrawnCamera] = useState(camera);
  const [draggedCorner, setDraggedCorner] = useState<{ index: number; position: Position }>();
  const layerSize = useMemo(() => addOverscan(size), [size]);
  const { corners = [] } = features;

  useImperativeHandle(ref, () => ({
    moveCamera: (targetCamera, isAnimated) => {
      if (isAnimated) {
        zoomLag.set(drawnCamera.zoom - targetCamera.zoom);
        zoomLag.set(withTiming(0, { duration: CAMERA_ANIMATION_MS }));
      }
      liveCamera.set(targetCamera);
      setDrawnCamera(targetCamera);
    },
  }));

  const gesture = useOutlineGestures({
    liveCamera,
    size,
    draggableCorners: onCornerMove ? corners : [],
    onCameraMove: setDrawnCamera,
    onCameraRest: (restCamera) => {
      setDrawnCamera(restCamera);
      onGestureEnd(restCamera);
    },
    onTap: (position) => onPress?.(position),
    onCornerDrag: (index, position) => setDraggedCorner({ index, position }),
    onCornerDrop: (index, position) => {
      setDraggedCorner(undefined);
      onCornerMove?.(index, position);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        style={{
          flex: 1,
          overflow: 'hidden',
          backgroundColor: drawnCamera.zoom > MAX_COASTLINE_ZOOM ? palette.land : palette.water,
        }}
      >
        {/* The key makes a new drawing and its transform appear in the same frame. */}
        <MapLayer
          key={JSON.stringify(drawnCamera)}
          drawnCamera={drawnCamera}
          liveCamera={liveCamera}
          zoomLag={zoomLag}
          layerSize={layerSize}
        >
          <OutlineBasemap camera={drawnCamera} size={size} layerSize={layerSize} />
          <OutlineFeatures
            {...features}
            corners={corners.map((corner, index) =>
              index === draggedCorner?.index ? draggedCorner.position : corner,
            )}
            camera={drawnCamera}
            layerSize={layerSize}
          />
        </MapLayer>
      </View>
    </GestureDetector>
  );
}
