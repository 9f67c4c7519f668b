import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { createStyles, lightColors, palette, radii } from '@/theme';

/** A code that is missing here, such as one from a newer server, gets a trophy. */
const ICONS: Partial<Record<string, IconName>> = {
  firstMatch: 'flag-checkered',
  matches10: 'calendar-check',
  matches50: 'sofa-single',
  matches100: 'pillar',
  firstWin: 'medal',
  wins25: 'trophy',
  wins100: 'trophy-award',
  winRun3: 'hat-fedora',
  winRun7: 'rocket-launch',
  streak4: 'fire',
  streak12: 'ticket',
  streak52: 'earth',
  tierRally: 'chevron-double-up',
  tierSetPoint: 'binoculars',
  tierCentreCourt: 'crown',
  upsetWin: 'sword',
  comeback: 'arrow-u-up-right-bold',
  deciders5: 'heart-pulse',
  shutout: 'circle-double',
  pointRun10: 'lightning-bolt',
  longMatch: 'timer',
  doublesWins10: 'account-multiple',
  sports3: 'shape',
  competition: 'tournament',
  earlyStart: 'weather-sunset-up',
  lateStart: 'owl',
};

export function AchievementBadge({ code, isLocked }: { code: string; isLocked?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isLocked && styles.locked]}>
      {/* Gold is the same in both schemes, so the icon on it is too. */}
      <Icon
        name={ICONS[code] ?? 'trophy'}
        size={24}
        tone="muted"
        color={isLocked ? undefined : lightColors.warningText}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: palette.gold,
  },
  locked: { backgroundColor: colors.surfaceMuted },
}));
