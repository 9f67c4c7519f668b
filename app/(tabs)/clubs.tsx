import type { ReactNode } from 'react';

import { ClubsScreen } from '@/features/clubs/ClubsScreen';
import { FixtureList } from '@/features/fixtures/FixtureList';
import { FriendsButton } from '@/features/friends/FriendsButton';
import { LadderList } from '@/features/ladders/LadderList';
import { Leaderboard } from '@/features/leaderboards/Leaderboard';
import { InboxBell } from '@/features/notifications/InboxBell';
import { TournamentList } from '@/features/tournaments/TournamentList';

export default function ClubsRoute(): ReactNode {
  return (
    <ClubsScreen
      headerRight={<InboxBell />}
      headerLeft={<FriendsButton />}
      sections={{ leaderboard: Leaderboard, ladders: LadderList, tournaments: TournamentList, fixtures: FixtureList }}
    />
  );
}
