import { secureTokenStorage } from './secureTokenStorage';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { systemSharing } from './systemSharing';
import type { Services } from './types';

export const phoneServices: Omit<Services, 'apiUrl'> = {
  tokenStorage: secureTokenStorage,
  billing: null,
  sharing: systemSharing,
  DateTimePicker: SystemDateTimePicker,
};
