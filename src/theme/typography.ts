import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const textVariants = {
  displayLarge: { fontFamily: bold, fontSize: 42, lineHeight: 50, letterSpacing: -1.4 },
  display: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
