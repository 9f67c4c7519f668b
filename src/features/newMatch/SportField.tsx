import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SportChips } from '@/components/SportChips';
import { SportGrid } from '@/components/SportGrid';
import { type Sport, SPORTS } from '@/scoring';
import { useIsLargeText } from '@/theme';

/** Below this window height, the grid would push the players out of sight of Start scoring. */
const MIN_GRID_WINDOW_HEIGHT = 640;

type Props = { value: Sport; onChange: (sport: Sport) => void };

export function SportField({ value, onChange }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  if (!isLargeText && height >= MIN_GRID_WINDOW_HEIGHT) return <SportGrid value={value} onChange={onChange} />;
  return <SportChips sports={SPORTS} value={value} onChange={onChange} />;
}
