import type { ColorRoles } from '@/theme';

type Role = keyof ColorRoles;

export const TEXT_TONE_ROLES = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primaryText',
  danger: 'dangerText',
  warning: 'warningText',
  sideA: 'sideAText',
  sideB: 'sideBText',
} as const satisfies Record<string, Role>;

export type TextTone = keyof typeof TEXT_TONE_ROLES;

const FILL_TONE_ROLES = {
  neutral: ['surfaceMuted', 'textMuted'],
  primary: ['tint', 'onTint'],
  danger: ['dangerTint', 'dangerText'],
  warning: ['warningTint', 'warningText'],
  accent: ['accent', 'onAccent'],
} as const satisfies Record<string, [background: Role, foreground: Role]>;

export type FillTone = keyof typeof FILL_TONE_ROLES;

export function getFillColors(colors: ColorRoles, tone: FillTone): { backgroundColor: string; color: string } {
  const [background, foreground] = FILL_TONE_ROLES[tone];
  return { backgroundColor: colors[background], color: colors[foreground] };
}
