import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook',
  scheme: 'rallybook',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  extra: { router: { sitemap: false } },
};

export default config;
