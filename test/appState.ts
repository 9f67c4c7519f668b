import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

/** Calls every listener that the current test has added. */
export function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}
