import type { ComponentProps, ReactNode } from 'react';

import { CONTROL_MAX_FONT_SCALE } from '@/theme';

import { Text } from './Text';

/** The single-line label of a control. It shrinks to fit instead of wrapping or clipping. */
export function ControlLabel(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      {...props}
    />
  );
}
