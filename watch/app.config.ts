import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook-watch',
  version: '1.0.0',
  platforms: ['android'],
  icon: '../assets/icon.png',
  android: {
    // Google Play lists a watch app with its phone app only if both have the same package name and signing key.
    package: 'app.rallybook',
    // Must differ from every versionCode of the phone app.
    versionCode: 1_000_001,
    adaptiveIcon: { foregroundImage: '../assets/adaptive-icon.png', backgroundColor: '#05301D' },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Wear OS asks for a 48 dp icon on black.
    ['expo-splash-screen', { image: '../assets/splash-icon.png', imageWidth: 48, backgroundColor: '#000000' }],
    'expo-secure-store',
    './plugins/withWearOs',
  ],
};

export default config;
