import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, and names are shown as typed.
  interpolation: { escapeValue: false },
});
