import type { ReactNode } from 'react';

import { Icon, type IconSource } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

type Option<Value> = { value: Value; label: string; description?: string; icon?: IconSource };

type OptionSheetProps<Value> = Omit<SheetProps, 'children'> & {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
};

/** Picks one of `options`, then closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  tone={isSelected ? 'primary' : 'muted'}
                  size={22}
                />
              }
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
