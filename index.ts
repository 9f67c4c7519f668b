import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { parseReleaseApiUrl } from '@/config/apiUrl';
import { phoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/types';

const services: Services = { ...phoneServices, apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL) };

registerRootComponent(() => createElement(App, { services }));
