import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Stack } from './Stack';
import { Text } from './Text';

type ChipChoiceProps<Value> = {
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
};

/** A form field that picks one of a few `options`, all of them in view. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <Stack gap="sm">
      {label !== undefined && <Text variant="label">{label}</Text>}
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
