import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Streak } from '@/api/generated';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { MemberOnlyCard } from '@/components/MemberOnlyCard';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/session/currentUser';
import { palette } from '@/theme';

import { FreezeSettingRow } from './FreezeSettingRow';
import { StreakCalendar } from './StreakCalendar';
import { useStreak } from './useStreak';

function StreakHero({ streak }: { streak: Streak }): ReactNode {
  const { t } = useTranslation('streaks');
  const hasPlayedThisWeek = streak.activeWeeks.includes(streak.currentWeek);
  const emptyTitle = t(streak.longestWeeks > 0 ? 'ended' : 'none');
  const reminder = streak.weeks > 0 ? t('status.pending', { count: streak.weeks + 1 }) : t('status.none');

  return (
    <Hero
      overline={t('overline')}
      title={streak.weeks > 0 ? t('length', { count: streak.weeks }) : emptyTitle}
      trailing={<Icon name="fire" size={24} color={palette.gold} />}
    >
      <Text variant="bodySmall">{hasPlayedThisWeek ? t('status.played') : reminder}</Text>
      {!hasPlayedThisWeek && (
        <Button
          variant="accent"
          icon="plus-circle"
          label={t('scoreMatch')}
          onPress={() => router.push('/matches/new')}
        />
      )}
    </Hero>
  );
}

export function StreakScreen(): ReactNode {
  const { t } = useTranslation('streaks');
  const { isMember } = useCurrentUser();
  const query = useStreak();
  const skeleton = [140, 72, 320].map((height) => <CardSkeleton key={height} height={height} />);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={skeleton}>
        {(streak) => (
          <>
            <StreakHero streak={streak} />
            <Row align="stretch">
              <StatTile value={streak.longestWeeks} label={t('stats.longest')} />
              <StatTile value={streak.activeWeeks.length} label={t('stats.played')} />
              {isMember && <StatTile value={streak.freezeCount} label={t('stats.freezes')} />}
            </Row>
            <SectionHeader icon="calendar-month-outline" title={t('calendar.title')} />
            <StreakCalendar streak={streak} />
            {isMember ? (
              <ListCard>
                <FreezeSettingRow />
              </ListCard>
            ) : (
              <MemberOnlyCard icon="snowflake" title={t('freezes.title')} message={t('freezes.locked')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
