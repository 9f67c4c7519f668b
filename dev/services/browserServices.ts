import type { Services } from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSharing } from './browserSharing';
import { browserTokenStorage } from './browserTokenStorage';

/** Stand-ins for the phone services that a browser lacks. */
export const browserServices: Partial<Services> = {
  tokenStorage: browserTokenStorage,
  sharing: browserSharing,
  DateTimePicker: BrowserDateTimePicker,
};
