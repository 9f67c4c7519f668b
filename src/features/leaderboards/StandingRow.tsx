import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LeaderboardRow } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { formatScorePair } from '@/format/numbers';
import { useCurrentUser } from '@/session/currentUser';

import { formatSortValue, type LeaderboardFilter } from './leaderboardFilter';

export function StandingRow({ row, sort }: { row: LeaderboardRow; sort: LeaderboardFilter['sort'] }): ReactNode {
  const { t } = useTranslation(['leaderboards', 'common']);
  const isCurrentUser = useCurrentUser().id === row.userId;

  function getSubtitle(): string | undefined {
    if (row.rank === null) return isCurrentUser ? t('ownUnranked') : undefined;
    const record = formatScorePair(row.wins, row.losses);
    return row.isProvisional ? t('provisionalRecord', { record }) : record;
  }

  return (
    <ListRow
      rank={row.rank ?? '–'}
      avatar={<Avatar name={row.displayName} id={row.userId} photoUrl={row.photoUrl} />}
      title={isCurrentUser ? t('common:you') : row.displayName}
      subtitle={getSubtitle()}
      trailing={
        row.rank !== null && (
          <Row gap="xs">
            {row.tier && <TierBadge tier={row.tier} size={20} />}
            <Text variant="bodyStrong" align="right" isTabular style={styles.value}>
              {formatSortValue(row, sort)}
            </Text>
          </Row>
        )
      }
      isHighlighted={isCurrentUser}
      hasChevron={false}
      onPress={() => router.push(`/players/${row.userId}`)}
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 42 } });
