import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { StatusPill } from '@/components/StatusPill';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, palette, spacing } from '@/theme';

import { useStreak } from './useStreak';

/** The running streak, for a hero. Renders nothing without one. */
export function StreakPill(): ReactNode {
  const { t } = useTranslation('streaks');
  const weekCount = useStreak().data?.weeks;
  if (!weekCount) return null;

  return (
    <Touchable onPress={() => router.push('/streak')} style={styles.target}>
      <StatusPill
        icon={<Icon name="fire" size={14} color={palette.gold} />}
        label={t('length', { count: weekCount })}
      />
    </Touchable>
  );
}

// The negative margin keeps the touch target from making the row taller than the pill.
const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.md, justifyContent: 'center' },
});
