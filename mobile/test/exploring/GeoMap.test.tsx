import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { GeoMap } from '~/components/map/GeoMap';
import { useNetworkStore } from '~/stores/network';

const mockKeys = { ios: true, android: true };
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { hasGoogleMapsKey: mockKeys } };
  },
}));

const CENTRE = { lat: 51.5, lon: -0.1 };
const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 52, longitude: 1 } } };

function renderMap(props: Partial<ComponentProps<typeof GeoMap>> = {}): void {
  render(<GeoMap label="Map" initialCamera={{ centre: CENTRE, zoom: 8 }} {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 300 } },
  });
}

beforeEach(() => {
  Object.assign(mockKeys, { ios: true, android: true });
});

it('uses the Google provider when the platform has a key', () => {
  renderMap();

  expect(screen.getByTestId('google-map')).toHaveProp('provider', 'google');
});

it('uses the outline map when only the other platform has a key', () => {
  mockKeys[Platform.OS] = false;
  renderMap();

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByLabelText('Scale: 20 km')).toBeOnTheScreen();
});

it('changes to the outline map at the same zoom when the device goes offline', () => {
  renderMap();
  fireEvent.press(screen.getByLabelText('Zoom in'));

  act(() => useNetworkStore.setState({ isOnline: false }));

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByLabelText('Scale: 10 km')).toBeOnTheScreen();
});

describe('Google Maps', () => {
  it('receives the radius of a circle in metres', () => {
    renderMap({ circle: { centre: CENTRE, radiusKm: 50 } });

    expect(screen.getByTestId('google-circle')).toHaveProp('radius', 50_000);
  });

  it('follows the zoom buttons', () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    renderMap();

    fireEvent.press(screen.getByLabelText('Zoom out'));

    expect(animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: 7 }),
      expect.anything(),
    );
  });

  it('reports a tap as a position', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(screen.getByTestId('google-map'), COORDINATE_EVENT);

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: 1 });
  });

  it('reports a dragged corner', () => {
    const onCornerMove = jest.fn();
    renderMap({ corners: [CENTRE], onCornerMove });

    fireEvent(screen.getByTestId('google-marker'), 'dragEnd', COORDINATE_EVENT);

    expect(onCornerMove).toHaveBeenCalledWith(0, { lat: 52, lon: 1 });
  });

  it.each([
    [true, [[CENTRE]]],
    [false, []],
  ])(
    'reports the centre only after a gesture (isGesture: %s)',
    async (isGesture, expectedCalls) => {
      const onCentreChange = jest.fn();
      renderMap({ onCentreChange });

      await act(async () =>
        fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', {}, { isGesture }),
      );

      expect(onCentreChange.mock.calls).toEqual(expectedCalls);
    },
  );
});
