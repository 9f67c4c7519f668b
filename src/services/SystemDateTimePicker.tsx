import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

function DateTimeSpinner({ label, onChange, onClose: _onClose, ...props }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker {...props} aria-label={label} display="spinner" onValueChange={(_event, date) => onChange(date)} />
  );
}

// The library's component reopens its dialog on every render with a new callback, so this opens it once.
function DateTimeDialog({ label: _label, onChange, onClose, ...props }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...props,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const SystemDateTimePicker = Platform.OS === 'android' ? DateTimeDialog : DateTimeSpinner;
