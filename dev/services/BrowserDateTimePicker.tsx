import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  function handleChange(text: string): void {
    const parts = { date: format(value, INPUT_FORMATS.date), time: format(value, INPUT_FORMATS.time), [mode]: text };
    const parsed = parse(`${parts.date} ${parts.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
    if (isValid(parsed)) onChange(parsed);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{ font: 'inherit', fontSize: 16, padding: 12 }}
    />
  );
}
