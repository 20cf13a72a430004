import type { ConfigPlugin } from 'expo/config-plugins';

/** Apple's reason codes for the APIs that the app and its statically linked libraries call. */
const API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  // 1C8F.1 covers the app group, which the widget and the share extension read.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** The backend stores only Follows: an area, the install ID and a taxon. It keeps no photos. */
const COLLECTED_DATA_TYPES = ['CoarseLocation', 'DeviceID', 'OtherUserContent'];

const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
});

export default withPrivacyManifest;
