import { TextInput } from 'react-native';

import type { DateTimePickerProps, Services, TokenStorage } from '@/services/types';

import { createRecordingNotifications } from '../dev/services/recordingNotifications';
import { createFakeBilling } from './fakeBilling';

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** A test picks a date by changing this input's text to an ISO timestamp. */
function FakeDateTimePicker({ label, onChange }: DateTimePickerProps) {
  return <TextInput testID="dateTimePicker" aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}

export function createFakeServices(): Services {
  return {
    apiUrl: 'https://api.rallybook.test',
    tokenStorage: createMemoryTokenStorage(),
    billing: createFakeBilling(),
    sharing: { shareText: jest.fn(), shareImage: jest.fn(), shareFile: jest.fn() },
    notifications: createRecordingNotifications(),
    pushGateway: { registerDevice: jest.fn(async () => {}) },
    // Never opens. A test of live updates passes the one of createFakeSocketServer.
    openSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    DateTimePicker: FakeDateTimePicker,
  };
}
