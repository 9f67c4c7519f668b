import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND_COLOR = '#05301D';

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook',
  version: '1.0.0',
  scheme: 'rallybook',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.rallybook', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.rallybook',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND_COLOR },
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
    'expo-secure-store',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
