/// <reference types="google.maps" />
import type { Position } from '@spoorbook/contract';
import {
  APIProvider,
  Circle,
  ColorScheme,
  Map as MapView,
  type MapEvent,
  Marker,
  Polygon,
  Polyline,
  useMap,
} from '@vis.gl/react-google-maps';
import { useColorScheme } from 'nativewind';
import { useImperativeHandle, useRef } from 'react';

import { wrapLongitude } from '~/lib/map/camera';
import { getEdgeLabels } from '~/lib/map/edgeLabels';
import { getRecordDots } from '~/lib/map/recordDots';
import { getGoogleMapsKey } from '~/platform/googleMaps.web';

import {
  addOverscan,
  AREA_FILL_OPACITY,
  CORNER_RADIUS_PIXELS,
  DOT_FILL_OPACITY,
  type MapRendererProps,
  STROKE_WIDTH,
} from './mapRenderer';
import { usePalette } from '../ui/usePalette';

const LABEL_FONT_SIZE = '11px';
const UNIT_CIRCLE_PATH = 'M-1,0a1,1 0 0 0 2,0a1,1 0 0 0 -2,0Z';
const LABEL_CAPSULE_PATH = 'M-22,-9h44a9,9 0 0 1 0,18h-44a9,9 0 0 1 0,-18Z';

function toLatLng({ lat, lon }: Position): google.maps.LatLngLiteral {
  return { lat, lng: lon };
}

function fromLatLng({ lat, lng }: google.maps.LatLngLiteral): Position {
  return { lat, lon: wrapLongitude(lng) };
}

function GoogleMapContent({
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
  const map = useMap();
  // The idle event does not say what moved the map. The first one follows loading.
  const isProgrammaticMoveRef = useRef(true);
  const areaStyle = {
    fillColor: palette.accent,
    fillOpacity: AREA_FILL_OPACITY,
    strokeColor: palette.accent,
    strokeWeight: STROKE_WIDTH,
  };

  useImperativeHandle(ref, () => ({
    moveCamera: ({ centre, zoom }) => {
      isProgrammaticMoveRef.current = true;
      map?.moveCamera({ center: toLatLng(centre), zoom });
    },
  }));

  const handleIdle = (event: MapEvent) => {
    const centre = event.map.getCenter();
    if (centre && !isProgrammaticMoveRef.current) {
      onGestureEnd({
        centre: fromLatLng(centre.toJSON()),
        zoom: event.map.getZoom() ?? camera.zoom,
      });
    }
    isProgrammaticMoveRef.current = false;
  };

  return (
    <MapView
      disableDefaultUI
      isFractionalZoomEnabled
      clickableIcons={false}
      gestureHandling="greedy"
      colorScheme={colorScheme === 'dark' ? ColorScheme.DARK : ColorScheme.LIGHT}
      defaultCenter={toLatLng(camera.centre)}
      defaultZoom={camera.zoom}
      onDragstart={() => {
        isProgrammaticMoveRef.current = false;
      }}
      onIdle={handleIdle}
      onClick={({ detail }) => detail.latLng && onPress?.(fromLatLng(detail.latLng))}
    >
      {circle && (
        <Circle center={toLatLng(circle.centre)} radius={circle.radiusKm * 1000} {...areaStyle} />
      )}
      {corners.length > 1 && <Polygon paths={corners.map(toLatLng)} {...areaStyle} />}
      {lines.map((line, index) => (
        <Polyline
          key={index}
          path={line.map(toLatLng)}
          strokeColor={palette.route}
          strokeWeight={STROKE_WIDTH}
        />
      ))}
      {getRecordDots(points, camera, addOverscan(size)).map(({ position, radiusMetres }) => (
        <Circle
          key={`${position.lat},${position.lon}`}
          center={toLatLng(position)}
          radius={radiusMetres}
          fillColor={palette.route}
          fillOpacity={DOT_FILL_OPACITY}
          strokeWeight={0}
        />
      ))}
      {/* AdvancedMarker would require the operator to create a cloud map ID. */}
      {getEdgeLabels(corners, camera).map(({ position, text }, index) => (
        <Marker
          key={index}
          position={toLatLng(position)}
          clickable={false}
          label={{ text, color: palette.main, fontSize: LABEL_FONT_SIZE }}
          icon={{
            path: LABEL_CAPSULE_PATH,
            fillColor: palette.surface,
            fillOpacity: 1,
            strokeColor: palette.accent,
            strokeWeight: 1,
          }}
        />
      ))}
      {corners.map((corner, index) => (
        <Marker
          key={index}
          position={toLatLng(corner)}
          draggable={onCornerMove !== undefined}
          onDragEnd={({ latLng }) => latLng && onCornerMove?.(index, fromLatLng(latLng.toJSON()))}
          icon={{
            path: UNIT_CIRCLE_PATH,
            scale: CORNER_RADIUS_PIXELS,
            fillColor: palette.primary,
            fillOpacity: 1,
            strokeColor: palette.white,
            strokeWeight: STROKE_WIDTH,
          }}
        />
      ))}
    </MapView>
  );
}

export function GoogleMap(props: MapRendererProps) {
  return (
    <APIProvider apiKey={getGoogleMapsKey()}>
      <GoogleMapContent {...props} />
    </APIProvider>
  );
}
