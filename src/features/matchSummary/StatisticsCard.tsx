import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatPercent } from '@/format/numbers';
import { type BySide, mapSides, type MatchStatistics, type Side, SIDES, type WinRatio } from '@/scoring';
import { CONTROL_MAX_FONT_SCALE, createStyles, radii } from '@/theme';

type StatisticRowProps = { label: string; names: BySide<string>; values: BySide<number>; texts?: BySide<string> };

function StatisticRow({
  label,
  names,
  values,
  texts = mapSides((side) => String(values[side])),
}: StatisticRowProps): ReactNode {
  const { t } = useTranslation('matchSummary');
  const styles = useStyles();
  const rowLabel = t('statistics.rowLabel', {
    label,
    sideA: names.A,
    valueA: texts.A,
    sideB: names.B,
    valueB: texts.B,
  });

  return (
    <Stack gap="xs" accessible role="group" aria-label={rowLabel}>
      <Row>
        <Text variant="label" isTabular isFlexible>
          {texts.A}
        </Text>
        <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="label" align="right" isTabular isFlexible>
          {texts.B}
        </Text>
      </Row>
      <Row gap="xs">
        {values.A + values.B === 0 && <View style={[styles.bar, styles.emptyBar]} />}
        {SIDES.map(
          (side) =>
            values[side] > 0 && (
              <View key={side} style={[styles.bar, styles[side], { flex: values[side] / (values.A + values.B) }]} />
            ),
        )}
      </Row>
    </Stack>
  );
}

function getWinRate({ won, played }: WinRatio): number {
  return played === 0 ? 0 : won / played;
}

type Props = {
  statistics: MatchStatistics;
  names: BySide<string>;
  /** The side whose lead the chart draws upwards. */
  chartSide: Side;
};

export function StatisticsCard({ statistics, names, chartSide }: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { momentum, pointsWon, servePoints, breakPoints, longestRun } = statistics;
  const chartLabel = t('statistics.chartLabel', {
    sideA: names.A,
    pointsA: pointsWon.A,
    sideB: names.B,
    pointsB: pointsWon.B,
  });

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="bodyStrong">
          {t('statistics.momentum')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('statistics.lead', { name: names[chartSide] })}
        </Text>
      </Row>
      <LineChart values={momentum.map((lead) => (chartSide === 'A' ? lead : -lead))} label={chartLabel} height={96} />
      <Row>
        <Text variant="captionStrong" tone="sideA" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isFlexible>
          {names.A}
        </Text>
        <Text
          variant="captionStrong"
          tone="sideB"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          align="right"
          isFlexible
        >
          {names.B}
        </Text>
      </Row>
      <StatisticRow label={t('statistics.pointsWon')} names={names} values={pointsWon} />
      {servePoints && (
        <StatisticRow
          label={t('statistics.servePoints')}
          names={names}
          values={mapSides((side) => getWinRate(servePoints[side]))}
          texts={mapSides((side) => formatPercent(getWinRate(servePoints[side])))}
        />
      )}
      {breakPoints && (
        <StatisticRow
          label={t('statistics.breakPoints')}
          names={names}
          values={mapSides((side) => breakPoints[side].won)}
          texts={mapSides((side) => `${breakPoints[side].won}/${breakPoints[side].played}`)}
        />
      )}
      <StatisticRow label={t('statistics.longestRun')} names={names} values={longestRun} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 6, borderRadius: radii.pill },
  emptyBar: { flex: 1, backgroundColor: colors.surfaceMuted },
  A: { backgroundColor: colors.sideAText },
  B: { backgroundColor: colors.sideBText },
}));
