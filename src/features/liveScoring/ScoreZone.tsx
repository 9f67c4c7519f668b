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

/** Compared by props, because the caller builds a new `ZoneScore` for both zones on each point. */
export const ScoreZone = memo(function ScoreZone({ onTap, ...zoneScore }: ScoreZoneProps): ReactNode {
  const { side, sport, name, score, serveLabel, serveCall, stake } = zoneScore;
  const { t } = useTranslation('scoring');
  const stakeLabel = stake && t(`stakes.${stake}`);

  if (sport === 'basketball') {
    return <ScoreFace {...zoneScore} controls={<BasketButtons side={side} name={name} onTap={onTap} />} />;
  }
  const valueText = [score, serveLabel, serveCall, stakeLabel].filter(Boolean).join(', ');
  return (
    <RallyButton side={side} name={name} valueText={valueText} onTap={onTap}>
      <ScoreFace {...zoneScore} />
    </RallyButton>
  );
});

type ButtonProps = Pick<ScoreZoneProps, 'side' | 'name' | 'onTap'>;

type RallyButtonProps = ButtonProps & { valueText: string; children: ReactNode };

function RallyButton({ side, name, valueText, onTap, children }: RallyButtonProps): ReactNode {
  const { t } = useTranslation('liveScoring');

  return (
    <Touchable
      aria-label={t('zone.point', { name })}
      aria-valuetext={valueText}
      onPress={() => onTap({ type: 'point', side, pointValue: 1 })}
      style={styles.target}
    >
      {children}
    </Touchable>
  );
}

function BasketButtons({ side, name, onTap }: ButtonProps): ReactNode {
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
}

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
