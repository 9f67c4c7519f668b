import type { ReactNode } from 'react';

import type { IconSource } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = {
  label: string;
  icon: IconSource;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = Omit<SheetProps, 'children' | 'footer'> & {
  /** A `false` entry is skipped, so an action can be written as `condition && { ... }`. */
  actions: readonly (SheetAction | false)[];
};

/** Closes before it runs the chosen action, so that the action can open another overlay. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              subtitle={description}
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
