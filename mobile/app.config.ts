import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.spoorbook';
const APP_GROUP_ID = `group.${APP_ID}`;

// Expo does not transpile this file's imports, so these repeat src/components/ui/palette.ts.
const COLORS = { primary: '#008284', lightPage: '#F9FAFB', darkPage: '#030712' };

const PERMISSION_PLUGINS: Plugins = [
  [
    'expo-camera',
    {
      cameraPermission: 'Spoorbook uses the camera to photograph the animal you want to identify.',
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      // Never shown, but the App Store requires it because the module links the Photos framework.
      photosPermission: 'Spoorbook uses only the photos you choose, to identify the animal.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Spoorbook uses your location, rounded to about 10 km, to improve identifications and note where you saw an animal.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
];

// The app accepts PDFs so that it can explain that they are not photos.
const SHARE_MIME_TYPES = ['image/*', 'application/pdf'];
const SHARE_ACTIVATION_RULE =
  'SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image" OR ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf"' +
  ').@count > 0).@count > 0';

const SHARE_PLUGIN: Plugins[number] = [
  'expo-sharing',
  {
    ios: {
      enabled: true,
      extensionBundleIdentifier: `${APP_ID}.share`,
      appGroupId: APP_GROUP_ID,
      activationRule: SHARE_ACTIVATION_RULE,
    },
    android: {
      enabled: true,
      singleShareMimeTypes: SHARE_MIME_TYPES,
      multipleShareMimeTypes: SHARE_MIME_TYPES,
    },
  },
];

const WIDGET = { name: 'DexWidget', description: 'Your streak and your latest sighting.' };
const WIDGET_TITLE = 'Latest sighting';

const WIDGET_PLUGINS: Plugins = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: APP_GROUP_ID,
      widgets: [
        {
          ...WIDGET,
          displayName: WIDGET_TITLE,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...WIDGET,
          label: WIDGET_TITLE,
          minWidth: '140dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          // Android has no widget timeline, so a lapsed streak appears at the next periodic update.
          updatePeriodMillis: 60 * 60 * 1000,
        },
      ],
    } satisfies WithAndroidWidgetsParams,
  ],
];

// Android's quick actions are the static shortcuts of plugins/withShortcuts.ts.
const IOS_QUICK_ACTIONS = [
  { id: 'identify', title: 'Identify a photo', icon: 'symbol:camera' },
  { id: 'dex', title: 'Show my Dex', icon: 'symbol:pawprint' },
].map((action) => ({ ...action, params: { url: `spoorbook://${action.id}` } }));

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo looks for .env only in `projectRoot`. It evaluates this file before it starts Metro, so
  // the EXPO_PUBLIC_ variables also reach the bundle.
  const environmentFilePath = path.join(projectRoot, '../.env');
  if (existsSync(environmentFilePath)) {
    process.loadEnvFile(environmentFilePath);
  }
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Spoorbook',
    slug: 'spoorbook',
    version: '1.0.0',
    scheme: 'spoorbook',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: COLORS.primary,
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: COLORS.primary,
      },
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    extra: {
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
    plugins: [
      // Mods run in reverse order, so the first plugin can remove what the later ones add.
      './plugins/withoutUnusedCapabilities',
      './plugins/withBackupExclusion',
      './plugins/withPrivacyManifest',
      './plugins/withShortcuts',
      './plugins/withSingleIntentDelivery',
      ...PERMISSION_PLUGINS,
      SHARE_PLUGIN,
      ...WIDGET_PLUGINS,
      'expo-background-task',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.primary }],
      ['expo-quick-actions', { iosActions: IOS_QUICK_ACTIONS }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 144,
          backgroundColor: COLORS.lightPage,
          dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.darkPage },
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
  };
}
