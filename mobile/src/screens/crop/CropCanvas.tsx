import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { StoredPhoto } from '~/components/StoredPhoto';
import { moveCrop, zoomCrop } from '~/lib/crop';
import type { Photo, Region, Size } from '~/lib/photo';
import { getShortSide } from '~/lib/photoEncoding';

const FRAME_MARGIN = 20;

interface CropCanvasProps {
  photo: Photo;
  crop: SharedValue<Region>;
  canvasSize: Size;
}

/** Shows `crop` in a fixed frame. Pinching and dragging move the photo under it. */
export function CropCanvas({ photo, crop, canvasSize }: CropCanvasProps) {
  const { t } = useTranslation();
  const frameSide = Math.max(getShortSide(canvasSize) - 2 * FRAME_MARGIN, 1);
  const frameLeft = (canvasSize.width - frameSide) / 2;
  const frameTop = (canvasSize.height - frameSide) / 2;
  // An image is decoded at the size of its view, so the view has the photo's size in pixels.
  const pixelRatio = PixelRatio.get();
  const photoLayout = {
    position: 'absolute',
    width: photo.width / pixelRatio,
    height: photo.height / pixelRatio,
    transformOrigin: 'left top',
  } as const;

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focusX = (focalX - frameLeft) / frameSide;
    const focusY = (focalY - frameTop) / frameSide;
    crop.set(zoomCrop(crop.get(), photo, scaleChange, focusX, focusY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const pixelsPerPoint = crop.get().width / frameSide;
      crop.set(moveCrop(crop.get(), photo, -changeX * pixelsPerPoint, -changeY * pixelsPerPoint));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, width } = crop.get();
    const pointsPerPixel = frameSide / width;
    return {
      transform: [
        { translateX: frameLeft - x * pointsPerPixel },
        { translateY: frameTop - y * pointsPerPixel },
        { scale: pointsPerPixel * pixelRatio },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View pointerEvents="none" style={[photoLayout, transformStyle]}>
          <StoredPhoto photoId={photo.id} variant="full" />
        </Animated.View>
        <View
          className="absolute inset-0 border-black/60"
          style={{
            borderLeftWidth: frameLeft,
            borderRightWidth: frameLeft,
            borderTopWidth: frameTop,
            borderBottomWidth: frameTop,
          }}
        >
          <View
            accessible
            role="img"
            aria-label={t('identify.crop.frame')}
            className="flex-1 border-2 border-white"
          />
        </View>
      </View>
    </GestureDetector>
  );
}
