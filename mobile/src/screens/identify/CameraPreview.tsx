import { CameraView } from 'expo-camera';
import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

/** The change of the camera's zoom, which ranges from 0 to 1, when the fingers' distance doubles. */
const ZOOM_PER_DOUBLING = 0.2;

interface CameraPreviewProps {
  cameraRef: Ref<CameraView>;
  onReady: () => void;
  onError: () => void;
}

/** Fills its parent with the back camera's preview. Pinching zooms. */
export function CameraPreview({ cameraRef, onReady, onError }: CameraPreviewProps) {
  const [zoom, setZoom] = useState(0);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((previous) => clamp(previous + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1)),
    );
  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          facing="back"
          mute
          responsiveOrientationWhenOrientationLocked
          zoom={zoom}
          onCameraReady={onReady}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}
