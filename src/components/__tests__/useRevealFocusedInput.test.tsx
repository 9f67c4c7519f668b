import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, type HostInstance, ScrollView, TextInput } from 'react-native';

import { useRevealFocusedInput } from '../useRevealFocusedInput';

function Form() {
  return <ScrollView testID="form" {...useRevealFocusedInput()} />;
}

function showKeyboard({ inputTop }: { inputTop: number }) {
  const input: Partial<HostInstance> = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({} as HostInstance);
  render(<Form />);
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } });
}

test('scrolls until an input below the keyboard is 40 pt above it', () => {
  showKeyboard({ inputTop: 600 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 390 });
});

test('stays at the top for the first input', () => {
  showKeyboard({ inputTop: 40 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0 });
});
