import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { palette } from '@/theme';

// The same mark as assets/icon.svg: an open scorebook under a ball.
const PAGES_PATH =
  'M30.5 33.5C25 29.5 18 28.5 11 29.5v19c7-1 14 0 19.5 4zM33.5 33.5C39 29.5 46 28.5 53 29.5v19c-7-1-14 0-19.5 4z';
const BALL_PATH = 'M23 19a9 9 0 1 0 18 0 9 9 0 1 0-18 0z';
const SEAMS_PATH = 'M25 12a9.5 9.5 0 0 1 0 14M39 12a9.5 9.5 0 0 0 0 14';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={palette.lime} />
      <Path d={PAGES_PATH + BALL_PATH} fill={palette.greenDeepest} />
      <Path d={SEAMS_PATH} fill="none" stroke={palette.lime} strokeWidth={1.6} />
    </Svg>
  );
}
