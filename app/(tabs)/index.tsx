import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/home/HomeScreen';
import { MatchesInProgress } from '@/features/home/MatchesInProgress';
import { RecentResults } from '@/features/home/RecentResults';
import { ResultsToConfirm } from '@/features/matchSummary/ResultsToConfirm';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen>
      <MatchesInProgress />
      <ResultsToConfirm />
      <RecentResults />
    </HomeScreen>
  );
}
