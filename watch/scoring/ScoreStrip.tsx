import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScorePair } from '@/format/numbers';
import {
  formatServe,
  formatServeCall,
  formatCurrentSetName,
  formatSituation,
  formatStakeCall,
} from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { canUndo } from '@/scoring';
import { radii, spacing } from '@/theme/metrics';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { formatShortScore, orderSides } from '../matchText';
import { SYNC_STATE_COLORS, useSyncState } from '../syncIssues/useSyncState';
import { colors } from '../theme';

type Props = { model: LiveMatchModel; userId: string; onPress(): void };

/** The most tennis sets whose scores fit the strip. */
const MAX_LISTED_SET_COUNT = 3;

/** "6–4  5–3" in tennis and padel, "Quarter 2" in basketball, and otherwise "Game 3 · 1–1". */
function formatProgress({ match, state }: LiveMatchModel, userId: string): string {
  const { kind } = match.options;
  const { sets, setsWon } = state;
  if (kind === 'sets' && sets.length <= MAX_LISTED_SET_COUNT) return formatShortScore(match, sets, userId);
  if (kind === 'periods' || sets.length === 1) return formatCurrentSetName(state);
  const [firstSide, secondSide] = orderSides(match, userId);
  const score = formatScorePair(setsWon[firstSide], setsWon[secondSide]);
  return kind === 'sets'
    ? i18next.t('setsAndGames', { ns: 'watch', sets: score, games: formatShortScore(match, sets.slice(-1), userId) })
    : `${formatCurrentSetName(state)} · ${score}`;
}

function useCue(model: LiveMatchModel): string | null {
  const { t } = useTranslation(['watch', 'liveScoring']);
  if (model.state.isChangeOfEnds) return t('liveScoring:status.changeEnds');
  const cue = model.scoreboard.isDecidingPoint
    ? formatSituation(model)
    : (formatStakeCall(model) ?? formatSituation(model));
  if (cue) return cue;
  // The marker in the zone shows which side serves, so the strip adds only the partner or the court.
  const { serve } = model.scoreboard;
  const hasServeDetail = serve && (serve.court !== null || serve.playerIndex !== null);
  return hasServeDetail && canUndo(model.match.events) ? formatServe(model, serve.side) : t('holdToUndo');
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
        <Text variant="label" color={colors.accent} numberOfLines={1} allowFontScaling={false} style={styles.headline}>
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
