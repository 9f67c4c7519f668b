import type { TextInputProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, fontFamilies } from '@/theme';

/** For a field that takes a short code, which the user compares character by character with another screen. */
export const CODE_INPUT_PROPS = {
  maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
  style: { fontFamily: fontFamilies.semiBold, fontSize: 24, letterSpacing: 6, paddingVertical: 0, textAlign: 'center' },
} satisfies TextInputProps;
