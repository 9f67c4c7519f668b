import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RatedPerson } from '@/api/generated';
import { listFriendsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { FriendRequests, useFriendRequests } from './FriendRequests';

const VIEWS = ['list', 'leaderboard'] as const;

function openAddFriend(): void {
  router.push('/friends/add');
}

function FriendRow({ friend }: { friend: RatedPerson }): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const [mostPlayed] = friend.ratings;

  return (
    <ListRow
      avatar={<Avatar name={friend.displayName} id={friend.id} photoUrl={friend.photoUrl} />}
      title={friend.displayName}
      subtitle={
        mostPlayed
          ? t('topRating', {
              sport: t(`common:sports.${mostPlayed.sport}`),
              tier: t(`common:tiers.${mostPlayed.tier}`),
              rating: mostPlayed.rating,
            })
          : t('unrated')
      }
      onPress={() => router.push(`/players/${friend.id}`)}
    />
  );
}

function FriendList(): ReactNode {
  const { t } = useTranslation('friends');
  const friends = usePagedQuery(listFriendsInfiniteOptions());
  const requests = useFriendRequests();

  return (
    <QueryList
      query={{ ...friends, refetch: () => Promise.all([friends.refetch(), requests.refetch()]) }}
      isCard
      header={requests.data?.length ? <FriendRequests requests={requests.data} /> : undefined}
      keyExtractor={(friend) => friend.id}
      renderItem={(friend) => <FriendRow friend={friend} />}
      empty={
        <MessageCard
          icon="account-multiple-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('add.title'), onPress: openAddFriend }}
        />
      }
    />
  );
}

export function FriendsScreen({ leaderboard }: { leaderboard: ReactNode }): ReactNode {
  const { t } = useTranslation('friends');
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');

  return (
    <Screen
      title={t('title')}
      headerRight={<IconButton icon="account-plus-outline" label={t('add.title')} onPress={openAddFriend} />}
      isScrollable={false}
    >
      <View style={styles.views}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? <FriendList /> : leaderboard}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg } });
