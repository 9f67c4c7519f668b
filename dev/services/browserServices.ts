import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSharing } from './browserSharing';
import { createBrowserTokenStorage } from './browserTokenStorage';
import { createRecordingNotifications } from './recordingNotifications';

/** Stand-ins for the phone services that a browser lacks. */
export const browserServices: Partial<Services> = {
  tokenStorage: createBrowserTokenStorage(AsyncStorage),
  sharing: browserSharing,
  notifications: createRecordingNotifications(),
  DateTimePicker: BrowserDateTimePicker,
};
