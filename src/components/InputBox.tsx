import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type BlurEvent, type FocusEvent, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

type InputBoxProps = InputProps & { isInvalid?: boolean; leading?: ReactNode; trailing?: ReactNode };

/** The outlined text input inside `TextField` and `SearchField`. */
export function InputBox({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // Null outside a sheet. A sheet rises with the keyboard only while it has a keyboard target.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText, boxShadow: `0 0 0 1px ${colors.primaryText}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
