import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardRow } from '@/api/generated';
import { getLeaderboardInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { MessageCard } from '@/components/MessageCard';
import { PagedList } from '@/components/PagedList';
import { flattenPages } from '@/components/QueryList';
import { Text } from '@/components/Text';
import { SPORTS } from '@/scoring';
import { useClubs } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';
import { createStyles, radii, spacing, useIsLargeText } from '@/theme';

import { DEFAULT_FILTER } from './leaderboardFilter';
import { LeaderboardHero } from './LeaderboardHero';
import { Podium, PODIUM_SIZE } from './Podium';
import { StandingRow } from './StandingRow';
import { useLeaderboardSport } from './useLeaderboardSport';

function isOnPodium({ rank }: LeaderboardRow): boolean {
  return rank !== null && rank <= PODIUM_SIZE;
}

/** The podium counts as in view until the first row below it has scrolled away. */
function isRowInView(row: LeaderboardRow, listRows: LeaderboardRow[], visibleRows: LeaderboardRow[]): boolean {
  if (isOnPodium(row)) return visibleRows.length === 0 || visibleRows[0]?.userId === listRows[0]?.userId;
  return visibleRows.some(({ userId }) => userId === row.userId);
}

function EmptyLeaderboard({ clubId, isAlone }: { clubId?: string; isAlone: boolean }): ReactNode {
  const { t } = useTranslation('leaderboards');
  const invite = clubId
    ? { label: t('invite'), onPress: () => router.push(`/clubs/${clubId}/invite`) }
    : { label: t('addFriend'), onPress: () => router.push('/friends/add') };
  const score = {
    label: t('score'),
    onPress: () => router.push({ pathname: '/matches/new', params: { groupId: clubId } }),
  };
  return isAlone ? (
    <MessageCard icon="account-plus-outline" title={t('aloneTitle')} message={t('aloneMessage')} action={invite} />
  ) : (
    <MessageCard icon="podium" title={t('emptyTitle')} message={t('emptyMessage')} action={score} />
  );
}

/** The ranking of a club, or without `clubId` of the user and their friends. */
export function Leaderboard({ clubId }: { clubId?: string }): ReactNode {
  const { t } = useTranslation('leaderboards');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const sports = useClubs().data?.find(({ id }) => id === clubId)?.sports ?? SPORTS;
  const [sport, setSport] = useLeaderboardSport(sports);
  const [chosenFilter, setFilter] = useState(DEFAULT_FILTER);
  const filter = useCurrentUser().isMember ? chosenFilter : DEFAULT_FILTER;
  const [visibleRows, setVisibleRows] = useState<LeaderboardRow[]>([]);

  const query = usePagedQuery(getLeaderboardInfiniteOptions({ query: { sport, groupId: clubId, ...filter } }));
  const rows = useMemo(() => flattenPages(query.data), [query.data]);
  const firstPage = query.data?.pages[0];
  const hasRanking = firstPage !== undefined && firstPage.rankedCount > 0;
  const isAlone = rows.length === 1;
  const listRows = useMemo(() => (hasRanking ? rows.filter((row) => !isOnPodium(row)) : []), [hasRanking, rows]);

  return (
    <>
      <PagedList
        query={query}
        items={listRows}
        isCard
        header={
          <LeaderboardHero
            sports={sports}
            sport={sport}
            onSportChange={setSport}
            filter={filter}
            onFilterChange={setFilter}
          >
            <Podium rows={rows.filter(isOnPodium)} sort={filter.sort} />
          </LeaderboardHero>
        }
        keyExtractor={(row) => row.userId}
        renderItem={(row, index) => (
          <>
            {row.rank === null && listRows[index - 1]?.rank !== null && (
              <Text role="heading" variant="overline" tone="muted" style={styles.heading}>
                {t(`unranked.${filter.period}`)}
              </Text>
            )}
            <StandingRow row={row} sort={filter.sort} />
          </>
        )}
        onVisibleItemsChange={setVisibleRows}
        empty={(isAlone || !hasRanking) && <EmptyLeaderboard clubId={clubId} isAlone={isAlone} />}
      />
      {/* With large text, a pinned row would take half of the list's height. */}
      {hasRanking && !isLargeText && !isRowInView(firstPage.ownRow, listRows, visibleRows) && (
        <View testID="pinnedOwnRow" style={styles.pinnedRow}>
          <StandingRow row={firstPage.ownRow} sort={filter.sort} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.surfaceMuted },
  pinnedRow: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.primaryText,
  },
}));
