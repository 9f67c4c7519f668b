import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServe, formatServeCall } from '@/liveMatch/scoreText';
import type { ScoreModel } from '@/liveMatch/useScoreModel';
import type { PointStake, Side, Sport } from '@/scoring';
import { BAR_MAX_FONT_SCALE, darkColors, gradients, palette, radii, spacing } from '@/theme';

import { ControlLabel } from '../ControlLabel';
import { Row } from '../Row';
import { SportGlyph } from '../SportGlyph';
import { Text } from '../Text';
import { ScoreDigits } from './ScoreDigits';

/** Primitive values only, so that a memoised zone re-renders only when its content changes. */
export type ZoneScore = {
  side: Side;
  sport: Sport;
  name: string;
  score: string;
  serveLabel: string | null;
  serveCall: string | null;
  stake: PointStake | null;
};

type ScoreFaceProps = ZoneScore & { /** Replaces the row under the digits. */ controls?: ReactNode };

export function getZoneScore(model: ScoreModel, side: Side): ZoneScore {
  return {
    side,
    sport: model.state.config.sport,
    name: model.sideNames[side],
    score: model.scoreboard.pointLabels[side],
    serveLabel: formatServe(model, side),
    serveCall: formatServeCall(model, side),
    stake: model.scoreboard.stakes[side],
  };
}

/** One side's name, score and serve, on its colour. */
export function ScoreFace(props: ScoreFaceProps): ReactNode {
  const { side, sport, name, score, serveLabel, serveCall, stake, controls } = props;
  const { t } = useTranslation('scoring');
  const stakeBadge = stake && <StakeBadge label={t(`stakes.${stake}`)} />;

  return (
    <View style={styles.face}>
      {/* A sibling of the score, so that a point does not render it. */}
      <LinearGradient
        colors={gradients[`side${side}`]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.background]}
      />
      <Row justify="space-between" style={styles.heading}>
        <ControlLabel variant="heading" color={palette.white} maxFontSizeMultiplier={1}>
          {name}
        </ControlLabel>
        {serveLabel && <ServeBadge sport={sport} label={serveLabel} />}
        {controls && stakeBadge}
      </Row>
      <ScoreDigits testID={`score-${side}`} score={score} />
      {controls ?? (
        <Row justify="center" style={styles.footer}>
          {serveCall && (
            <Text variant="heading" color={palette.white} maxFontSizeMultiplier={1} isTabular>
              {serveCall}
            </Text>
          )}
          {stakeBadge}
        </Row>
      )}
    </View>
  );
}

function ServeBadge({ sport, label }: { sport: Sport; label: string }): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, styles.serveBadge]}>
      <SportGlyph sport={sport} size={16} color={darkColors.onAccent} />
      <ControlLabel variant="label" color={darkColors.onAccent} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </ControlLabel>
    </Row>
  );
}

function StakeBadge({ label }: { label: string }): ReactNode {
  return (
    <View style={[styles.badge, styles.stakeBadge]}>
      <ControlLabel variant="overline" color={palette.greenDeepest} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </ControlLabel>
    </View>
  );
}

const BADGE_ROW_HEIGHT = 28;

const styles = StyleSheet.create({
  face: { flex: 1, padding: spacing.md },
  background: { borderRadius: radii.xxl },
  heading: { minHeight: BADGE_ROW_HEIGHT, paddingLeft: spacing.xs },
  footer: { height: BADGE_ROW_HEIGHT },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  serveBadge: { maxWidth: '60%', flexShrink: 0, paddingLeft: spacing.sm, backgroundColor: palette.lime },
  stakeBadge: { backgroundColor: palette.white },
});
