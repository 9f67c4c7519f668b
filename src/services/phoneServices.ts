import { apiPushGateway } from './notifications';
import { secureTokenStorage } from './secureTokenStorage';
import { openWebSocket } from './socket';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { systemNotifications } from './systemNotifications';
import { systemSharing } from './systemSharing';
import type { Services } from './types';

export const phoneServices: Omit<Services, 'apiUrl'> = {
  tokenStorage: secureTokenStorage,
  billing: null,
  sharing: systemSharing,
  openSocket: openWebSocket,
  notifications: systemNotifications,
  pushGateway: apiPushGateway,
  DateTimePicker: SystemDateTimePicker,
};
