import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { parseReleaseApiUrl } from '@/config/apiUrl';
import { secureTokenStorage } from '@/services/secureTokenStorage';

import { WatchApp, type WatchServices } from './WatchApp';

const services: WatchServices = {
  apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  tokenStorage: secureTokenStorage,
  storage: AsyncStorage,
};

registerRootComponent(() => createElement(WatchApp, services));
