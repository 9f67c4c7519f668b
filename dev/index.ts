import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { phoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { emulateFontScale } from './fontScale';
import { browserServices } from './services/browserServices';
import { createDevBilling } from './services/devBilling';
import { WatchPreview } from './watch/WatchPreview';

const services: Services = {
  ...phoneServices,
  ...(Platform.OS === 'web' ? browserServices : {}),
  apiUrl: getDevApiUrl(),
  billing: createDevBilling(getDevApiUrl(), Platform.OS === 'web' ? window.location.search : ''),
};

const fontScale = Platform.OS === 'web' && new URLSearchParams(window.location.search).get('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

const isWatchPreview = Platform.OS === 'web' && window.location.pathname === '/watch';

registerRootComponent(isWatchPreview ? WatchPreview : () => createElement(App, { services }));
