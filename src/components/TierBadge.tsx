import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette, tierColors, useTheme, type Tier } from '@/theme';

import { getCirclePath } from './svgPaths';

const SHIELD_PATH = 'M12 1l9.5 3.6v6.6c0 5.6-3.9 10.2-9.5 11.8-5.6-1.6-9.5-6.2-9.5-11.8V4.6z';
const SHIELD_SHEEN_PATH = 'M12 1v22c-5.6-1.6-9.5-6.2-9.5-11.8V4.6z';

function getChevronsPath(topOffsets: number[]): string {
  return topOffsets.map((y) => `M12 ${y}l4.8 3v2.4l-4.8-3-4.8 3v-2.4z`).join('');
}

/** Each tier has its own emblem, so that colour is never the only cue. */
const EMBLEM_PATHS: Record<Tier, string> = {
  firstServe: getCirclePath(12, 11.5, 3.2),
  baseline: getChevronsPath([8.6]),
  rally: getChevronsPath([6.6, 10.6]),
  advantage: getChevronsPath([4.8, 8.4, 12]),
  setPoint: 'M12 5.5l5 6-5 6-5-6z',
  matchPoint: 'M12 5.2l1.8 4 4.4.5-3.3 2.9.9 4.3-3.8-2.2-3.8 2.2.9-4.3-3.3-2.9 4.4-.5z',
  centreCourt: 'M6.3 7.8l3.1 2.5L12 5.8l2.6 4.5 3.1-2.5-1.2 6.4h-9zM7.6 15.1h8.8v1.5H7.6z',
};

type TierBadgeProps = { tier: Tier; size?: number; isLocked?: boolean };

export function TierBadge({ tier, size = 24, isLocked }: TierBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  return (
    <View role="img" aria-label={t(`tiers.${tier}`)} style={isLocked && { opacity: 0.28 }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={SHIELD_PATH} fill={tierColors[tier][scheme]} />
        <Path d={SHIELD_SHEEN_PATH} fill={palette.white} fillOpacity={0.16} />
        <Path d={EMBLEM_PATHS[tier]} fill={scheme === 'dark' ? palette.greenDeepest : palette.white} />
      </Svg>
    </View>
  );
}
