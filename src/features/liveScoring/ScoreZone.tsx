import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScoreFace, type ZoneScore } from '@/components/court/ScoreFace';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PointValue, ScoreAction } from '@/scoring';
import { brandColors, palette, radii } from '@/theme';

type ScoreZoneProps = ZoneScore & { onTap: (action: ScoreAction) => void };

const BASKET_VALUES: readonly PointValue[] = [1, 2, 3];

export const ScoreZone = memo(function ScoreZone({ onTap, ...zoneScore }: ScoreZoneProps): ReactNode {
  const { side, sport, name, score, serveLabel, serveCall, stake } = zoneScore;
  const { t } = useTranslation(['liveScoring', 'scoring']);
  const stakeLabel = stake && t(`scoring:stakes.${stake}`);

  if (sport === 'basketball') {
    return <ScoreFace {...zoneScore} controls={<BasketButtons side={side} name={name} onTap={onTap} />} />;
  }
  return (
    <Touchable
      aria-label={t('zone.point', { name })}
      aria-valuetext={[score, serveLabel, serveCall, stakeLabel].filter(Boolean).join(', ')}
      onPress={() => onTap({ type: 'point', side, pointValue: 1 })}
      style={styles.target}
    >
      <ScoreFace {...zoneScore} />
    </Touchable>
  );
});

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

const styles = StyleSheet.create({
  target: { flex: 1 },
  baskets: { height: '30%', minHeight: 52 },
  basket: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: brandColors.surfaceRaised,
  },
});
