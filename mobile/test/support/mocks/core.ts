// Replaces the native modules that jest-expo does not cover.

// op-sqlite's own Node build, which runs real SQLite.
jest.mock('@op-engineering/op-sqlite', () => {
  const packagePath = require.resolve('@op-engineering/op-sqlite/package.json');
  const nodeBuild = jest.requireActual(packagePath.replace('package.json', 'node/dist/index.js'));
  const { DATABASE_DIRECTORY } = jest.requireActual('../databaseDirectory');
  return {
    open: ({ name }: { name: string }) => nodeBuild.open({ name, location: DATABASE_DIRECTORY }),
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
