import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatRelativeDay, formatTime } from '@/format/dates';
import { useServices } from '@/services/context';
import type { DateTimePickerProps } from '@/services/types';

import { ListRow } from './ListRow';
import { useDisclosure } from './useDisclosure';

/** A list row that opens the system's picker. It edits only the date, or only the time, of `value`. */
export function DateTimeRow(props: Omit<DateTimePickerProps, 'onClose'>): ReactNode {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  const isDate = props.mode === 'date';
  return (
    <View>
      <ListRow
        icon={isDate ? 'calendar' : 'clock-outline'}
        title={props.label}
        value={isDate ? formatRelativeDay(props.value) : formatTime(props.value)}
        onPress={picker.isOpen ? picker.close : picker.open}
      />
      {picker.isOpen && <DateTimePicker {...props} onClose={picker.close} />}
    </View>
  );
}
