import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// The zone of the in-memory server's users, so that opening the app changes no profile.
jest.mock('expo-localization', () => {
  const getCalendars = () => [{ timeZone: 'Europe/London' }];
  return { getCalendars, useCalendars: getCalendars };
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return { ...reanimated, __esModule: true, makeMutable: reanimated.useSharedValue, useReducedMotion: () => true };
});

// The test renderer has no native views, and a sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

beforeEach(() => AsyncStorage.clear());
