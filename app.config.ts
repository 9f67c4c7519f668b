import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND_COLOR = '#05301D';

/** Keep in step with the privacy policy and the store answers in docs/release.md. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhotosorVideos',
  'Contacts',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'CustomerSupport',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
];

/** The reasons in the dependencies' own privacy manifests, which Apple does not read reliably from static pods. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook',
  version: '1.0.0',
  scheme: 'rallybook',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.rallybook',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'app.rallybook',
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND_COLOR },
    // Expo's template requests these. The system photo picker and share sheet need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: './app', sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', backgroundColor: BRAND_BACKGROUND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BACKGROUND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Rallybook uses the picture that you choose as your profile photo or club logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
