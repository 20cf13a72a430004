import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** Dragging pans only while this is true, which otherwise leaves the gesture to the parent. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its children on a pinch or a double tap. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveBy = (deltaX: number, deltaY: number) => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -overflow * width, overflow * width));
    offsetY.set(clamp(offsetY.get() + deltaY, -overflow * height, overflow * height));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      scale.set(nextScale);
      // Keeps the point between the fingers stationary.
      moveBy(
        growth * (offsetX.get() + width / 2 - focalX),
        growth * (offsetY.get() + height / 2 - focalY),
      );
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, scale.get() > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      moveBy(changeX, changeY);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((nextScale - 1) * (width / 2 - x)));
      offsetY.set(withTiming((nextScale - 1) * (height / 2 - y)));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
