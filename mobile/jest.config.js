const { readdirSync } = require('node:fs');
const path = require('node:path');

const MOCKS_DIRECTORY = path.join(__dirname, 'test/support/mocks');

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@op-engineering',
  '@shopify/flash-list',
  'nativewind',
  'd3-',
  'internmap',
  'concaveman',
  'quickselect',
  'rbush',
  'robust-predicates',
  'tinyqueue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      ...readdirSync(MOCKS_DIRECTORY).map((fileName) => path.join(MOCKS_DIRECTORY, fileName)),
      '<rootDir>/test/support/setup.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
      '/react-native-reanimated/plugin/',
    ],
    moduleNameMapper: {
      '^~/(.*)$': '<rootDir>/src/$1',
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      '^axios$': require.resolve('axios'),
    },
    testPathIgnorePatterns: ['<rootDir>/test/build/'],
  };
}

// Component tests (.tsx) run under both presets. Other tests do not depend on the platform.
module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
  testTimeout: 60_000,
};
