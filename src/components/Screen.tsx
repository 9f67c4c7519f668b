import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { PinnedFooter } from './PinnedFooter';
import { ScreenHeader } from './ScreenHeader';
import { ScreenNoticeContext } from './ScreenNoticeContext';
import { useRefreshControl } from './useRefreshControl';
import { useRevealFocusedInput } from './useRevealFocusedInput';

export type ScreenProps = {
  title?: string;
  headerLeft?: ReactNode;
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  /** A tab has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  hasBack?: boolean;
  onBack?: () => void;
  /** When false, `children` fill an unpadded area and scroll themselves, as a list does. */
  isScrollable?: boolean;
  /** The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({
  title,
  headerLeft,
  headerCenter,
  headerRight,
  isTab = false,
  hasBack = !isTab,
  onBack,
  isScrollable = true,
  onRefresh,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notices = use(ScreenNoticeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewProps = useRevealFocusedInput();
  const bottomInset = isTab || footer ? 0 : insets.bottom;

  return (
    // Android is edge-to-edge, so on both platforms the window keeps its size under the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader
        title={title}
        left={headerLeft}
        center={headerCenter}
        right={headerRight}
        hasBack={hasBack}
        onBack={onBack}
      />
      {notices}
      {isScrollable ? (
        <ScrollView
          {...scrollViewProps}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer && <PinnedFooter hasBottomInset={!isTab}>{footer}</PinnedFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
