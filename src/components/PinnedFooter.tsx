import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { Stack } from './Stack';

type PinnedFooterProps = { hasBottomInset?: boolean; children: ReactNode };

/** The bar that holds the main button of a screen or sheet. */
export function PinnedFooter({ hasBottomInset = true, children }: PinnedFooterProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(hasBottomInset ? bottom : 0, spacing.md);

  return (
    <Stack gap="xs" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
