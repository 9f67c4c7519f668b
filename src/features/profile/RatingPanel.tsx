import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rating, RatingHistory } from '@/api/generated';
import { getRatingHistoryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { LineChart } from '@/components/LineChart';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { formatSigned } from '@/format/numbers';
import { useCurrentUser } from '@/session/currentUser';
import { spacing, tierColors, useTheme } from '@/theme';

import { TierLadder } from './TierLadder';
import { TierProgressBar } from './TierProgressBar';

const CHART_HEIGHT = 100;

function RatingChart({ query }: { query: UseQueryResult<RatingHistory, unknown> }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  if (query.data) {
    const { ratings } = query.data;
    const label = t('rating.chart', { first: ratings[0] ?? 0, last: ratings.at(-1) ?? 0 });
    return <LineChart values={ratings} label={label} height={CHART_HEIGHT} />;
  }
  if (!query.isError) return <QueryFallback query={query} skeleton={<Skeleton height={CHART_HEIGHT} />} />;
  const retry = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
  return <Notice tone="neutral" message={t('rating.chartError')} action={retry} />;
}

function RatingHeadline({ rating, recentChange }: { rating: Rating; recentChange: number | undefined }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { scheme } = useTheme();
  const { tier, tierProgress } = rating;
  const progressText = tierProgress
    ? t('rating.toNextTier', {
        points: tierProgress.pointsToNextTier,
        tier: t(`common:tiers.${tierProgress.nextTier}`),
      })
    : t('rating.topTier');

  return (
    <Row gap="md">
      <TierBadge tier={tier} size={52} />
      <Stack gap="none" isFlexible>
        <Row justify="space-between" isWrapping gap="xs">
          <Text variant="display" isTabular>
            {rating.rating}
          </Text>
          {recentChange ? (
            <StatusPill
              tone={recentChange > 0 ? 'primary' : 'danger'}
              label={t('rating.recentChange', { change: formatSigned(recentChange) })}
            />
          ) : null}
        </Row>
        <Text variant="bodySmall" tone="muted">
          <Text variant="label" color={tierColors[tier][scheme]}>
            {t(`common:tiers.${tier}`)}
          </Text>
          {` · ${joinCaption(progressText, rating.isProvisional && t('rating.provisional'))}`}
        </Text>
      </Stack>
    </Row>
  );
}

/** The rating on the tier ladder. A member also sees its chart, and a free user sees what membership adds. */
export function RatingPanel({ playerId, rating }: { playerId: string; rating: Rating }): ReactNode {
  const { t } = useTranslation('profile');
  const { isMember } = useCurrentUser();
  const history = useQuery({
    ...getRatingHistoryOptions({ path: { id: playerId }, query: { sport: rating.sport } }),
    enabled: isMember,
  });

  return (
    <Card isPadded={false}>
      <Stack style={{ padding: spacing.lg }}>
        <RatingHeadline rating={rating} recentChange={isMember ? history.data?.changeIn30Days : undefined} />
        {isMember ? <RatingChart query={history} /> : <TierProgressBar rating={rating} />}
        <TierLadder tier={rating.tier} />
      </Stack>
      {!isMember && (
        <>
          <Divider />
          <ListRow
            icon="lock-outline"
            title={t('rating.lockedTitle')}
            subtitle={t('rating.lockedHint')}
            onPress={() => router.push('/membership')}
          />
        </>
      )}
    </Card>
  );
}
