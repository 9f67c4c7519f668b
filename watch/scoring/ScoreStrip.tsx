import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServe, formatServeCall, formatSetName, formatSituation, formatStakeCall } from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { canUndo } from '@/scoring';
import { radii, spacing } from '@/theme/metrics';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { formatShortScore } from '../matchText';
import { SYNC_STATE_COLORS, useSyncState } from '../syncIssues/useSyncState';
import { colors } from '../theme';

type Props = { model: LiveMatchModel; userId: string; onPress(): void };

/** The games of each set in tennis and padel, else the finished games, else the name of the game or period. */
function formatProgress({ match, state }: LiveMatchModel, userId: string): string {
  const setCount = { sets: state.sets.length, points: state.sets.length - 1, periods: 0 }[match.options.kind];
  return formatShortScore(match, state.sets.slice(0, setCount), userId) || formatSetName(state);
}

function useCue(model: LiveMatchModel): string | null {
  const { t } = useTranslation(['watch', 'liveScoring']);
  const { servingSide, isChangeOfEnds } = model.state;
  if (isChangeOfEnds) return t('liveScoring:status.changeEnds');
  const cue = model.scoreboard.isDecidingPoint
    ? formatSituation(model)
    : (formatStakeCall(model) ?? formatSituation(model));
  if (cue) return cue;
  if (!servingSide || !canUndo(model.match.events)) return t('holdToUndo');
  return formatServe(model, servingSide);
}

/** Separates the zones, shows what the large digits leave out, and opens the menu. */
export function ScoreStrip({ model, userId, onPress }: Props): ReactNode {
  const { t } = useTranslation(['watch', 'liveScoring']);
  const syncState = useSyncState(true);
  const cue = useCue(model);
  const { servingSide } = model.state;
  const headline = (servingSide && formatServeCall(model, servingSide)) ?? formatProgress(model, userId);
  const syncText = t(`syncStates.${syncState}`);

  return (
    <Touchable
      aria-label={[t('liveScoring:menu.title'), headline, cue, syncText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.strip}
    >
      <View style={styles.edge}>
        <View
          style={[
            styles.syncMarker,
            { borderColor: SYNC_STATE_COLORS[syncState] },
            syncState === 'synced' && { backgroundColor: SYNC_STATE_COLORS.synced },
          ]}
        />
      </View>
      <View style={styles.text}>
        <Text
          variant="label"
          color={colors.accent}
          numberOfLines={1}
          ellipsizeMode="head"
          allowFontScaling={false}
          style={styles.headline}
        >
          {headline}
        </Text>
        <Text
          color={syncState === 'unsaved' ? colors.dangerText : colors.text}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {syncState === 'unsaved' ? syncText : cue}
        </Text>
      </View>
      <Text variant="label" color={colors.textMuted} allowFontScaling={false} style={styles.edge}>
        ···
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { height: 40, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  edge: { width: spacing.xl, alignItems: 'center' },
  text: { flex: 1 },
  headline: { lineHeight: 17 },
  syncMarker: { width: spacing.sm, height: spacing.sm, borderWidth: 1.5, borderRadius: radii.pill },
});
