import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlLabel } from '@/components/ControlLabel';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PointStake, PointValue, ScoreAction, Side, Sport } from '@/scoring';
import { brandColors, CONTROL_MAX_FONT_SCALE, darkColors, gradients, palette, radii, spacing } from '@/theme';

import { ScoreDigits } from './ScoreDigits';

type ScoreZoneProps = {
  side: Side;
  sport: Sport;
  name: string;
  score: string;
  serveLabel: string | null;
  serveCall: string | null;
  stake: PointStake | null;
  onTap: (action: ScoreAction) => void;
};

const BASKET_VALUES: readonly PointValue[] = [1, 2, 3];

/** Takes primitive props, so that a tap re-renders only a zone whose content has changed. */
export const ScoreZone = memo(function ScoreZone(props: ScoreZoneProps): ReactNode {
  const { side, sport, name, score, serveLabel, serveCall, stake, onTap } = props;
  const { t } = useTranslation(['liveScoring', 'scoring']);
  const stakeLabel = stake && t(`scoring:stakes.${stake}`);
  const isBasketball = sport === 'basketball';

  const face = (
    <LinearGradient
      colors={gradients[`side${side}`]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.face}
    >
      <Row justify="space-between" style={styles.heading}>
        <Text variant="heading" color={palette.white} numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {name}
        </Text>
        {serveLabel && <ServeBadge sport={sport} label={serveLabel} />}
        {isBasketball && stakeLabel && <StakeBadge label={stakeLabel} />}
      </Row>
      <ScoreDigits testID={`score-${side}`} score={score} />
      {isBasketball ? (
        <BasketButtons side={side} name={name} onTap={onTap} />
      ) : (
        <Row justify="center" style={styles.footer}>
          {serveCall && (
            <Text variant="heading" color={palette.white} maxFontSizeMultiplier={1} isTabular>
              {serveCall}
            </Text>
          )}
          {stakeLabel && <StakeBadge label={stakeLabel} />}
        </Row>
      )}
    </LinearGradient>
  );

  if (isBasketball) return face;
  return (
    <Touchable
      aria-label={t('zone.point', { name })}
      aria-valuetext={[score, serveLabel, serveCall, stakeLabel].filter(Boolean).join(', ')}
      onPress={() => onTap({ type: 'point', side, pointValue: 1 })}
      style={styles.target}
    >
      {face}
    </Touchable>
  );
});

const ServeBadge = memo(function ServeBadge({ sport, label }: { sport: Sport; label: string }): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, styles.serveBadge]}>
      <SportGlyph sport={sport} size={16} color={darkColors.onAccent} />
      <ControlLabel variant="label" color={darkColors.onAccent}>
        {label}
      </ControlLabel>
    </Row>
  );
});

function StakeBadge({ label }: { label: string }): ReactNode {
  return (
    <View style={[styles.badge, styles.stakeBadge]}>
      <ControlLabel variant="overline" color={palette.greenDeepest}>
        {label}
      </ControlLabel>
    </View>
  );
}

const BasketButtons = memo(function BasketButtons({
  side,
  name,
  onTap,
}: Pick<ScoreZoneProps, 'side' | 'name' | 'onTap'>): ReactNode {
  const { t } = useTranslation('liveScoring');

  return (
    <Row align="stretch" style={styles.baskets}>
      {BASKET_VALUES.map((pointValue) => (
        <Touchable
          key={pointValue}
          aria-label={t('zone.basket', { points: pointValue, name })}
          onPress={() => onTap({ type: 'point', side, pointValue })}
          style={styles.basket}
        >
          <Text variant="title" color={palette.white} isTabular>{`+${pointValue}`}</Text>
        </Touchable>
      ))}
    </Row>
  );
});

const BADGE_ROW_HEIGHT = 28;

const styles = StyleSheet.create({
  target: { flex: 1 },
  face: { flex: 1, padding: spacing.md, borderRadius: radii.xxl },
  heading: { minHeight: BADGE_ROW_HEIGHT, paddingLeft: spacing.xs },
  footer: { height: BADGE_ROW_HEIGHT },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  serveBadge: { maxWidth: '60%', flexShrink: 0, paddingLeft: spacing.sm, backgroundColor: palette.lime },
  stakeBadge: { backgroundColor: palette.white },
  baskets: { height: '30%', minHeight: 52 },
  basket: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: brandColors.surfaceRaised,
  },
});
