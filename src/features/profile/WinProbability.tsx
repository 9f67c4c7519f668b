import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SideForecast } from '@/api/generated';
import { getForecastOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { CardSkeleton } from '@/components/CardSkeleton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { getSideNames } from '@/components/match/matchSides';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatPercent, formatSigned } from '@/format/numbers';
import type { Side } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchPlayer, MatchSetup } from '@/sync';
import { CONTROL_MAX_FONT_SCALE, createStyles, radii, spacing } from '@/theme';

function getUserIds(players: MatchPlayer[]): string[] {
  return players.flatMap(({ userId }) => userId ?? []);
}

function SideSummary({ side, name, forecast }: { side: Side; name: string; forecast: SideForecast }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Stack gap="none" isFlexible align={side === 'A' ? 'flex-start' : 'flex-end'}>
      <Text
        variant="captionStrong"
        tone={`side${side}`}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        align={side === 'A' ? undefined : 'right'}
      >
        {`${name} ${formatPercent(forecast.winProbability)}`}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        align={side === 'A' ? undefined : 'right'}
        isTabular
      >
        {t('forecast.changeOnWin', { change: formatSigned(forecast.changeOnWin) })}
      </Text>
    </Stack>
  );
}

/** Each side's chance before a rated match. It is an extra, so it renders nothing if the request fails. */
export function WinProbability({ sport, sideA, sideB }: Pick<MatchSetup, 'sport' | 'sideA' | 'sideB'>): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { isMember } = useCurrentUser();
  const { data: forecast, isError } = useQuery({
    ...getForecastOptions({ query: { sport, sideA: getUserIds(sideA), sideB: getUserIds(sideB) } }),
    enabled: isMember,
  });

  if (!isMember) {
    return (
      <ListCard>
        <ListRow
          icon="lock-outline"
          title={t('forecast.title')}
          subtitle={t('forecast.lockedHint')}
          onPress={() => router.push('/membership')}
        />
      </ListCard>
    );
  }
  if (!forecast) return !isError && <CardSkeleton height={104} />;

  const names = getSideNames({ sideA, sideB });
  return (
    <Card style={styles.card}>
      <Text variant="label">{t('forecast.title')}</Text>
      <Row gap="xs">
        <View style={[styles.bar, styles.sideA, { flex: forecast.sideA.winProbability }]} />
        <View style={[styles.bar, styles.sideB, { flex: forecast.sideB.winProbability }]} />
      </Row>
      <Row align="flex-start">
        <SideSummary side="A" name={names.A} forecast={forecast.sideA} />
        <SideSummary side="B" name={names.B} forecast={forecast.sideB} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  sideA: { backgroundColor: colors.sideAText },
  sideB: { backgroundColor: colors.sideBText },
}));
