import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type Listener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. As on Android, a press goes to the newest listener first, until one returns true. */
export function mockBackButton() {
  const listeners = new Set<Listener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 } as const;
  return { press: () => act(() => void [...listeners].reverse().some((listener) => listener(event))) };
}
