import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Achievement } from '@/api/generated';
import { getAchievementsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/ListSkeleton';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';

import { AchievementBadge } from './AchievementBadge';

function getCompletion({ progress, rule }: Achievement): number {
  return progress / rule.target;
}

function AchievementRow({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation('achievements');
  const { rule, progress, unlock } = achievement;
  const matchId = unlock?.matchId;
  const hasProgress = !unlock && rule.target > 1;

  return (
    <ListRow
      avatar={<AchievementBadge code={rule.code} isLocked={!unlock} />}
      title={rule.title}
      subtitle={
        <Stack gap="xs">
          <Row align="flex-end">
            <Text variant="caption" tone="muted" isFlexible>
              {rule.description}
            </Text>
            {hasProgress && (
              <Text variant="captionStrong" tone="muted" isTabular>
                {t('progress', { progress, target: rule.target })}
              </Text>
            )}
          </Row>
          {hasProgress && <ProgressBar progress={getCompletion(achievement)} label={rule.title} />}
          {unlock && (
            <Text variant="captionStrong" tone="primary">
              {formatDate(unlock.unlockedAt)}
            </Text>
          )}
        </Stack>
      }
      onPress={matchId ? () => router.push(`/matches/${matchId}`) : undefined}
    />
  );
}

function AchievementList({ achievements }: { achievements: Achievement[] }): ReactNode {
  const { t } = useTranslation('achievements');
  const unlocked = achievements
    .filter(({ unlock }) => unlock)
    .sort((first, second) => (second.unlock?.unlockedAt ?? '').localeCompare(first.unlock?.unlockedAt ?? ''));
  const locked = achievements
    .filter(({ unlock }) => !unlock)
    .sort((first, second) => getCompletion(second) - getCompletion(first));
  const sections = [
    { title: t('unlocked'), icon: 'trophy-outline', rows: unlocked },
    { title: t('locked'), icon: 'lock-outline', rows: locked },
  ] as const;
  const summary = t('summary', { count: unlocked.length, total: achievements.length });

  return (
    <>
      <Hero overline={t('overline')} title={summary}>
        <ProgressBar progress={unlocked.length / achievements.length} label={summary} />
      </Hero>
      {sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, icon, rows }) => (
          <Stack key={title}>
            <SectionHeader title={title} icon={icon} />
            <ListCard>
              {rows.map((achievement) => (
                <AchievementRow key={achievement.rule.code} achievement={achievement} />
              ))}
            </ListCard>
          </Stack>
        ))}
    </>
  );
}

/** The newest unlocks first, then the locked achievements that are closest. */
export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation('achievements');
  const query = useQuery(getAchievementsOptions());
  const skeleton = (
    <>
      <CardSkeleton height={104} />
      <ListSkeleton />
    </>
  );

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={skeleton}>
        {({ results }) => <AchievementList achievements={results} />}
      </QueryView>
    </Screen>
  );
}
