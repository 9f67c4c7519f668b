import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { type ComponentProps, createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_MAX_FONT_SCALE, createStyles, durationsMs, radii, spacing } from '@/theme';

import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { ModalPortal } from './OverlayHost';
import { PinnedFooter } from './PinnedFooter';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useDisclosure } from './useDisclosure';
import { useHardwareBack } from './useHardwareBack';

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Pinned below the scrolling body, and above the keyboard. */
  footer?: ReactNode;
  /** A swipe or backdrop tap then leaves the sheet open, and Close or Back asks first. */
  hasUnsavedInput?: boolean;
  /** For content that changes height as the user types, which would otherwise move the field. */
  isFullHeight?: boolean;
  children: ReactNode;
};

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

// The library takes the footer as a component type. Passing its content by context keeps that
// type stable, so the button is not remounted on each render.
const FooterContext = createContext<ReactNode>(null);

/**
 * A modal bottom sheet. It shares Paper's portal with dialogs, so overlays stack in the order in
 * which they open. `children` are mounted only while it is open, outside the screen's contexts.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  if (!isOpen) return null;

  return (
    <ModalPortal>
      <OpenSheet {...props} />
    </ModalPortal>
  );
}

function OpenSheet(props: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { onClose, title, footer, hasUnsavedInput, isFullHeight, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const discardDialog = useDisclosure();
  const requestClose = hasUnsavedInput ? discardDialog.open : onClose;
  const topInset = insets.top + spacing.lg;

  // The keyboard of the screen underneath would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(requestClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      exiting={FadeOut.duration(durationsMs.short)}
      style={StyleSheet.absoluteFill}
    >
      <FooterContext
        value={
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <PinnedFooter>{footer}</PinnedFooter>
          </View>
        }
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          topInset={topInset}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          // Over-drag pads the sheet below the screen, and scrolling into that padding lifts the footer.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          maxDynamicContentSize={height - topInset}
          onClose={onClose}
          backdropComponent={hasUnsavedInput ? InertBackdrop : SheetBackdrop}
          footerComponent={footer ? SheetFooter : undefined}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
            <View>
              <Row style={styles.header}>
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                  isFlexible
                >
                  {title}
                </Text>
                <IconButton icon="close" tone="muted" label={t('actions.close')} onPress={requestClose} />
              </Row>
            </View>
            <Stack style={styles.body}>{children}</Stack>
            <View style={{ height: footer ? footerHeight : insets.bottom }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
      <DiscardDialog isOpen={discardDialog.isOpen} onClose={discardDialog.close} onDiscard={onClose} />
    </Animated.View>
  );
}

function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  backdrop: { backgroundColor: colors.scrim },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, backgroundColor: colors.page },
  body: { padding: spacing.lg, paddingTop: spacing.sm },
}));
