import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

type ListCardItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that consecutive rows of a virtualised list look like a `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    // The divider belongs to the lower row. FlashList ignores a 1 pt change in a recycled row's height, so rows
    // that touch must have equal borders, or one covers the other's.
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
