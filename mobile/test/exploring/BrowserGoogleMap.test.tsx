import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { GoogleMap } from '~/components/map/GoogleMap.web';
import type { MapRendererHandle } from '~/components/map/mapRenderer';

const mockMap = {
  moveCamera: jest.fn(),
  getCenter: () => ({ toJSON: () => ({ lat: 10, lng: 190 }) }),
  getZoom: () => 6,
};
jest.mock('@vis.gl/react-google-maps', () => ({
  APIProvider: ({ children }) => children,
  ColorScheme: { LIGHT: 'LIGHT', DARK: 'DARK' },
  Map: 'Map',
  useMap: () => mockMap,
}));

const CAMERA = { centre: { lat: 51.5, lon: -0.1 }, zoom: 8 };

function emitIdle(): void {
  fireEvent(screen.root, 'idle', { map: mockMap });
}

function renderLoadedMap() {
  const ref = createRef<MapRendererHandle>();
  const onGestureEnd = jest.fn();
  render(
    <GoogleMap
      ref={ref}
      features={{}}
      size={{ width: 360, height: 300 }}
      camera={CAMERA}
      onGestureEnd={onGestureEnd}
    />,
  );
  emitIdle();
  return { ref, onGestureEnd };
}

it('reports the camera after a gesture, with a wrapped longitude', () => {
  const { onGestureEnd } = renderLoadedMap();

  emitIdle();

  expect(onGestureEnd.mock.calls).toEqual([[{ centre: { lat: 10, lon: -170 }, zoom: 6 }]]);
});

it('does not report moveCamera as a gesture', () => {
  const { ref, onGestureEnd } = renderLoadedMap();

  ref.current.moveCamera(CAMERA, false);
  emitIdle();

  expect(mockMap.moveCamera).toHaveBeenCalledWith({ center: { lat: 51.5, lng: -0.1 }, zoom: 8 });
  expect(onGestureEnd).not.toHaveBeenCalled();
});
