import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primaryText },
}));
