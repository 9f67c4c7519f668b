import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { ColorValue } from 'react-native';

import { useTheme } from '@/theme';

import { TEXT_TONE_ROLES, type TextTone } from './tones';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** An icon's name, or a ready element such as a `SportGlyph`. */
export type IconSource = IconName | ReactElement;

type IconProps = { name: IconSource; size?: number; tone?: TextTone; color?: ColorValue };

/** Decorative: the control or text beside an icon carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (typeof name !== 'string') return name;

  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[TEXT_TONE_ROLES[tone]]} />;
}
