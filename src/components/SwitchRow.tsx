import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '@/theme';

import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Stack } from './Stack';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <Stack aria-hidden style={{ pointerEvents: 'none', marginLeft: spacing.xs }}>
          <Switch value={value} />
        </Stack>
      }
    />
  );
}
