import type { ReactElement } from 'react';

import { FriendsScreen } from '@/features/friends/FriendsScreen';
import { Leaderboard } from '@/features/leaderboards/Leaderboard';

export default function FriendsRoute(): ReactElement {
  return <FriendsScreen leaderboard={<Leaderboard />} />;
}
