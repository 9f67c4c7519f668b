import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { findUserSide } from '@/components/match/matchSides';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import type { Side } from '@/scoring';
import { useMatchActions } from '@/sync/storeHooks';
import { spacing } from '@/theme/metrics';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { formatShortScore, formatShortSideName } from '../matchText';
import { colors } from '../theme';

/** A longer score does not fit one line of large digits. */
const MAX_LARGE_SCORE_LENGTH = 10;
/** A dash and a word joiner, which keep the two numbers of a game on one line. */
const NON_BREAKING_DASH = '–\u2060';

type Props = { model: LiveMatchModel; userId: string; winner: Side; onUndo(): void };

export function ResultScreen({ model: { match, state }, userId, winner, onUndo }: Props): ReactNode {
  const { t } = useTranslation(['watch', 'liveScoring', 'common']);
  const { submitMatch } = useMatchActions();
  const score = formatShortScore(match, state.sets, userId);
  const winnerName =
    findUserSide(match, userId) === winner ? t('common:you') : formatShortSideName(match, winner, userId);

  return (
    <Pressable accessible={false} onLongPress={onUndo} style={styles.screen}>
      <Text role="heading" variant="label" color={colors.accent} numberOfLines={2} style={styles.title}>
        {t('result.won', { name: winnerName })}
      </Text>
      <Text variant={score.length > MAX_LARGE_SCORE_LENGTH ? 'label' : 'title'} allowFontScaling={false}>
        {score.replaceAll('–', NON_BREAKING_DASH)}
      </Text>
      <Button
        variant="accent"
        label={t('liveScoring:result.confirm')}
        onPress={() => submitMatch(match.id, { endReason: 'completed', winner })}
        onLongPress={onUndo}
      />
      <Text color={colors.textMuted}>{t('holdToUndo')}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: spacing.xs + 2, paddingHorizontal: '10%' },
  title: { marginHorizontal: '8%', lineHeight: 17 },
});
