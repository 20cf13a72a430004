// Replaces react-native-maps with views that keep their props, so that tests can read them.
jest.mock('react-native-maps', () => {
  const { Component, createElement: createView } = jest.requireActual('react');

  class MapView extends Component {
    getCamera() {
      return Promise.resolve(this.props.initialCamera);
    }
    setCamera() {
      return undefined;
    }
    animateCamera() {
      return undefined;
    }
    render() {
      return createView('MapView', { ...this.props, testID: 'google-map' });
    }
  }

  const createOverlay = (name: string) => (props: object) =>
    createView(name, { ...props, testID: `google-${name}` });

  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Circle: createOverlay('circle'),
    Marker: createOverlay('marker'),
    Polygon: createOverlay('polygon'),
    Polyline: createOverlay('polyline'),
  };
});
