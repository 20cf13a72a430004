// Replaces the native modules of the camera, the image manipulator and location.

jest.mock('expo-image-manipulator', () => jest.requireActual('../imageManipulator'));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 51.5237, longitude: -0.1585 },
  })),
}));

jest.mock('expo-camera', () => jest.requireActual('../camera'));
