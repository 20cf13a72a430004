import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Spoorbook',
  slug: 'spoorbook',
  version: '1.0.0',
  scheme: 'spoorbook',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.spoorbook' },
  android: { package: 'app.spoorbook' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
