import type { ReactElement } from 'react';

import { ClubsScreen } from '@/features/clubs/ClubsScreen';
import { Leaderboard } from '@/features/leaderboards/Leaderboard';

export default function ClubsRoute(): ReactElement {
  return <ClubsScreen sections={{ leaderboard: Leaderboard }} />;
}
