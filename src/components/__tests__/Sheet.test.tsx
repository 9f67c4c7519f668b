import '@/i18n';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ThemeProvider } from '@/theme';

import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';
import { OverlayHost } from '../OverlayHost';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { useDisclosure } from '../useDisclosure';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: 'Fortnightly' },
];

function CadencePicker() {
  const sheet = useDisclosure();
  const [value, setValue] = useState('weekly');
  return (
    <>
      <Button label={`Repeats ${value}`} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Cadence"
        options={OPTIONS}
        value={value}
        onChange={setValue}
      />
    </>
  );
}

test('choosing an option applies it and closes the sheet', async () => {
  await renderAsync(<CadencePicker />, { wrapper: ThemeProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Repeats weekly' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Fortnightly' }));

  expect(await screen.findByRole('button', { name: 'Repeats fortnightly' })).toBeOnTheScreen();
  expect(screen.queryByText('Cadence')).toBeNull();
});

test('the close button leaves the value unchanged', async () => {
  await renderAsync(<CadencePicker />, { wrapper: ThemeProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Repeats weekly' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Repeats weekly' })).toBeOnTheScreen();
  expect(screen.queryByText('Cadence')).toBeNull();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderAsync(
    <OverlayHost>
      <CadencePicker />
    </OverlayHost>,
    { wrapper: ThemeProvider },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Repeats weekly' }));
  expect(screen.queryByRole('button', { name: 'Repeats weekly' })).toBeNull();

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: 'Repeats weekly' })).toBeOnTheScreen();
});

test('a sheet renders its fields and a working footer', async () => {
  const onSend = jest.fn();
  await renderAsync(
    <Sheet isOpen onClose={jest.fn()} title="Challenge" footer={<Button label="Send" onPress={onSend} />}>
      <TextField label="Message" error="Keep it shorter." />
    </Sheet>,
    { wrapper: ThemeProvider },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

  expect(onSend).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('alert')).toHaveTextContent('Keep it shorter.');
});

test('a sheet with unsaved input closes only after the user agrees to discard it', async () => {
  const onClose = jest.fn();
  await renderAsync(
    <Sheet isOpen hasUnsavedInput onClose={onClose} title="Challenge">
      <TextField label="Message" />
    </Sheet>,
    { wrapper: ThemeProvider },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(onClose).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
