import type { ReactNode } from 'react';

import { FriendsScreen } from '@/features/friends/FriendsScreen';
import { Leaderboard } from '@/features/leaderboards/Leaderboard';

export default function FriendsRoute(): ReactNode {
  return <FriendsScreen leaderboard={<Leaderboard />} />;
}
