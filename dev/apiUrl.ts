import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that serves the bundle, so a phone reaches it at that machine's LAN address. */
export function getDevApiUrl(): string {
  const bundleUrl = Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
