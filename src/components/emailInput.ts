import type { TextInputProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE } from '@/theme';

/** For a field that takes an email address. It cannot wrap, so its text grows less than the text around it. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
} satisfies TextInputProps;
