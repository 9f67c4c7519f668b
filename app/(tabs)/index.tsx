import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/home/HomeScreen';
import { MatchesInProgress } from '@/features/home/MatchesInProgress';
import { RecentResults } from '@/features/home/RecentResults';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen>
      <MatchesInProgress />
      <RecentResults />
    </HomeScreen>
  );
}
