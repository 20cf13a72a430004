import type { Position } from '@spoorbook/contract';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { getAreaOutline } from '~/lib/area';
import {
  type Camera,
  clampZoom,
  fitCamera,
  getMinZoom,
  type MapSize,
  MAX_ZOOM,
} from '~/lib/map/camera';
import { hasGoogleMapsKey } from '~/platform/googleMaps';
import { useNetworkStore } from '~/stores/network';

import { GoogleMap } from './GoogleMap';
import type { MapFeatures, MapHandlers, MapRendererHandle } from './mapRenderer';
import { OutlineMap } from './OutlineMap';
import { ScaleBar } from './ScaleBar';
import { IconButton } from '../ui/IconButton';

/** A few records on their own need the surrounding country to be recognisable. */
const MAX_RECORDS_FIT_ZOOM = 5.5;

export interface GeoMapHandle {
  getCamera(): Camera;
  setCamera(camera: Camera): void;
  /** Returns the camera that shows all of `features`. */
  getFittingCamera(features: MapFeatures): Camera;
}

interface GeoMapProps extends MapFeatures, MapHandlers {
  ref?: Ref<GeoMapHandle>;
  /** Describes the map to screen readers. */
  label: string;
  /** Defaults to the camera that shows all the features, or the world if there are none. */
  initialCamera?: Camera;
  /** Called when a pan or pinch by the user has ended. */
  onCentreChange?: (centre: Position) => void;
  /** Set to false for a preview. */
  hasButtons?: boolean;
  /** Must give the map a height. */
  className?: string;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

function fitFeatures({ points = [], circle, corners = [] }: MapFeatures, size: MapSize): Camera {
  const outline = circle ? getAreaOutline(circle) : corners;
  return outline.length > 0
    ? fitCamera(outline, size)
    : fitCamera(points, size, MAX_RECORDS_FIT_ZOOM);
}

function MeasuredMap({
  ref,
  size,
  initialCamera,
  hasButtons = true,
  onCentreChange,
  onPress,
  onCornerMove,
  ...features
}: Omit<GeoMapProps, 'label' | 'className' | 'children'> & { size: MapSize }) {
  const { t } = useTranslation();
  const rendererRef = useRef<MapRendererHandle>(null);
  const [camera, setCamera] = useState(() => initialCamera ?? fitFeatures(features, size));
  const usesGoogleMaps = useNetworkStore((state) => state.isOnline) && hasGoogleMapsKey();
  const Renderer = usesGoogleMaps ? GoogleMap : OutlineMap;
  const hasFeatures = [features.circle, features.points?.[0], features.corners?.[1]].some(Boolean);

  const moveCamera = (targetCamera: Camera, isAnimated = false) => {
    rendererRef.current?.moveCamera(targetCamera, isAnimated);
    setCamera(targetCamera);
  };
  const changeZoom = (levelCount: number) =>
    moveCamera({ ...camera, zoom: clampZoom(camera.zoom + levelCount, size) }, true);

  useImperativeHandle(ref, () => ({
    getCamera: () => camera,
    setCamera: moveCamera,
    getFittingCamera: (fittedFeatures) => fitFeatures(fittedFeatures, size),
  }));

  return (
    <>
      <Renderer
        ref={rendererRef}
        features={features}
        size={size}
        camera={camera}
        onGestureEnd={(restCamera) => {
          setCamera(restCamera);
          onCentreChange?.(restCamera.centre);
        }}
        onPress={onPress}
        onCornerMove={onCornerMove}
      />
      {/* Google's logo occupies the scale bar's corner and must stay visible. */}
      {!usesGoogleMaps && <ScaleBar camera={camera} />}
      {hasButtons && (
        <View pointerEvents="box-none" className="absolute right-2 top-5 gap-2">
          <IconButton
            variant="floating"
            icon="add"
            label={t('map.zoomIn')}
            isDisabled={camera.zoom >= MAX_ZOOM}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            variant="floating"
            icon="remove"
            label={t('map.zoomOut')}
            isDisabled={camera.zoom <= getMinZoom(size)}
            onPress={() => changeZoom(-1)}
          />
          {hasFeatures && (
            <IconButton
              variant="floating"
              icon="scan-outline"
              label={t('map.fit')}
              onPress={() => moveCamera(fitFeatures(features, size))}
            />
          )}
        </View>
      )}
    </>
  );
}

/** Shows Google Maps when the build has a key and the device is online, else the outline map. */
export function GeoMap({ label, className, children, ...props }: GeoMapProps) {
  const [size, setSize] = useState<MapSize>();
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // In the browser, a screen that is covered by another has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      className={twMerge('overflow-hidden bg-water', className)}
    >
      {size && <MeasuredMap size={size} {...props} />}
      {children}
    </View>
  );
}
