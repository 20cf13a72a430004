import type { Position } from '@spoorbook/contract';
import { useColorScheme } from 'nativewind';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, {
  type Camera as GoogleCamera,
  Circle,
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { Camera } from '~/lib/map/camera';
import { getEdgeLabels } from '~/lib/map/edgeLabels';
import { getRecordDots } from '~/lib/map/recordDots';

import {
  addOverscan,
  AREA_FILL_OPACITY,
  CAMERA_ANIMATION_MS,
  DOT_FILL_OPACITY,
  type MapRendererProps,
  STROKE_WIDTH,
} from './mapRenderer';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/usePalette';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

function toGoogleCamera({ centre, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}

/** Appends `opacity` to a #RRGGBB color. */
function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function GoogleMap({
  ref,
  features: { points = [], circle, corners = [], lines = [] },
  size,
  camera,
  onGestureEnd,
  onPress,
  onCornerMove,
}: MapRendererProps) {
  const palette = usePalette();
  const { colorScheme } = useColorScheme();
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const areaStyle = {
    fillColor: addOpacity(palette.accent, AREA_FILL_OPACITY),
    strokeColor: palette.accent,
    strokeWidth: STROKE_WIDTH,
  };

  useImperativeHandle(ref, () => ({
    moveCamera: (targetCamera, isAnimated) => {
      if (isAnimated) {
        mapRef.current?.animateCamera(toGoogleCamera(targetCamera), {
          duration: CAMERA_ANIMATION_MS,
        });
      } else {
        mapRef.current?.setCamera(toGoogleCamera(targetCamera));
      }
    },
  }));

  // The event's region has no zoom, and its centre differs from the camera's at low zoom.
  const reportCamera = () => {
    mapRef.current
      ?.getCamera()
      .then(({ center, zoom = camera.zoom }) => onGestureEnd({ centre: fromLatLng(center), zoom }))
      // getCamera rejects when the map has been unmounted in the meantime.
      .catch(() => undefined);
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      initialCamera={initialCamera}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) {
          reportCamera();
        }
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(fromLatLng(nativeEvent.coordinate));
        }
      }}
      // A tap on a place's icon arrives here and not in onPress.
      onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle center={toLatLng(circle.centre)} radius={circle.radiusKm * 1000} {...areaStyle} />
      )}
      {corners.length > 1 && <Polygon coordinates={corners.map(toLatLng)} {...areaStyle} />}
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={palette.route}
          strokeWidth={STROKE_WIDTH}
        />
      ))}
      {getRecordDots(points, camera, addOverscan(size)).map(({ position, radiusMetres }) => (
        <Circle
          key={`${position.lat},${position.lon}`}
          center={toLatLng(position)}
          radius={radiusMetres}
          fillColor={addOpacity(palette.route, DOT_FILL_OPACITY)}
          strokeColor="transparent"
        />
      ))}
      {getEdgeLabels(corners, camera).map(({ position, text }, index) => (
        <Marker
          key={`${index}:${text}`}
          coordinate={toLatLng(position)}
          anchor={CENTRE_ANCHOR}
          tappable={false}
        >
          <View className="rounded-full border border-accent bg-surface px-2">
            <Text variant="caption" className="text-main">
              {text}
            </Text>
          </View>
        </Marker>
      ))}
      {corners.map((corner, index) => (
        <Marker
          key={index}
          coordinate={toLatLng(corner)}
          anchor={CENTRE_ANCHOR}
          zIndex={1}
          draggable={onCornerMove !== undefined}
          onDragEnd={({ nativeEvent }) => onCornerMove?.(index, fromLatLng(nativeEvent.coordinate))}
        >
          <View collapsable={false} className="h-11 w-11 items-center justify-center">
            <View className="h-5 w-5 rounded-full border-2 border-white bg-primary" />
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
