export type Scheme = 'light' | 'dark';

/** Colours that are the same in both schemes. */
export const palette = {
  green: '#0A7A44',
  greenDark: '#075E36',
  greenDeepest: '#05301D',
  blue: '#2554C7',
  lime: '#D7F24B',
  gold: '#F6CB4F',
  white: '#FFFFFF',
} as const;

export const lightColors = {
  page: '#F6F8F6',
  surface: '#FFFFFF',
  /** Tracks, skeletons and neutral pills. */
  surfaceMuted: '#E9EEEA',
  /** A control that sits on `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  /** The user's own row, and a pressed row. */
  highlight: '#EEF9F1',
  border: '#E2E8E4',
  /** The outline of an input. */
  borderStrong: '#84948A',
  scrim: 'rgba(5, 20, 12, 0.55)',

  text: '#0F1A14',
  textMuted: '#55655C',

  primary: '#0A7A44',
  onPrimary: '#FFFFFF',
  /** The primary colour as text or an icon; `primary` is a fill. */
  primaryText: '#0A7A44',
  tint: '#E3F3E8',
  onTint: '#075E36',
  accent: '#D7F24B',
  onAccent: '#10240F',

  danger: '#B3172F',
  dangerText: '#B3172F',
  dangerTint: '#FCE6EA',
  warningText: '#7A4300',
  warningTint: '#FEF1CF',

  sideA: '#0A7A44',
  sideAText: '#0A7A44',
  sideB: '#2554C7',
  sideBText: '#2554C7',
};

export type ColorRoles = typeof lightColors;

export const darkColors: ColorRoles = {
  ...lightColors,
  page: '#08140E',
  surface: '#1A2A21',
  surfaceMuted: '#26382E',
  surfaceRaised: '#3A5244',
  highlight: '#1E3829',
  border: '#2A3D32',
  borderStrong: '#6B8274',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F1F6F2',
  textMuted: '#A5B7AB',
  primaryText: '#6FD89B',
  tint: '#1B4330',
  onTint: '#A9ECC3',
  dangerText: '#FF9BA8',
  dangerTint: '#47191F',
  warningText: '#F8D58A',
  warningTint: '#3D2E0E',
  sideAText: '#86E0AA',
  sideBText: '#A6BEFF',
};

/** Roles on the green gradient of a hero or the tab bar, in both schemes. */
export const brandColors: ColorRoles = {
  ...darkColors,
  surface: 'rgba(3, 30, 18, 0.4)',
  surfaceMuted: 'rgba(3, 30, 18, 0.4)',
  surfaceRaised: 'rgba(255, 255, 255, 0.16)',
  highlight: 'rgba(255, 255, 255, 0.1)',
  border: 'rgba(255, 255, 255, 0.2)',
  text: palette.white,
  textMuted: '#DCF2E3',
  primary: palette.lime,
  onPrimary: lightColors.onAccent,
  primaryText: '#DFF768',
  tint: 'rgba(3, 30, 18, 0.4)',
  onTint: palette.white,
  warningText: lightColors.warningText,
  warningTint: lightColors.warningTint,
};

export const gradients = {
  hero: [palette.greenDeepest, palette.greenDark, palette.green],
  tabBar: [palette.green, palette.greenDark],
  tabBarDark: [palette.greenDark, palette.greenDeepest],
  sideA: ['#0C8449', palette.greenDark],
  sideB: ['#2A5EDB', '#1B3C96'],
} as const;

export const avatarColors = ['#0B7285', '#2554C7', '#0A7A44', '#B02A65', '#B4470E', '#6D3FC0', '#8A5A00'] as const;

/** In ascending order of rating. */
export const TIERS = ['firstServe', 'baseline', 'rally', 'advantage', 'setPoint', 'matchPoint', 'centreCourt'] as const;

export type Tier = (typeof TIERS)[number];

/** Each colour is legible as text on its scheme's `surface`. */
export const tierColors: Record<Tier, Record<Scheme, string>> = {
  firstServe: { light: '#5F6F66', dark: '#B4C2B9' },
  baseline: { light: '#A85A1C', dark: '#F0AE78' },
  rally: { light: '#0B7285', dark: '#6CD0E0' },
  advantage: { light: '#2554C7', dark: '#A6BEFF' },
  setPoint: { light: '#6D3FC0', dark: '#C9AEFA' },
  matchPoint: { light: '#B8214F', dark: '#FF9DBB' },
  centreCourt: { light: '#946A00', dark: '#F6CB4F' },
};
