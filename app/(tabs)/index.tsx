import type { ReactNode } from 'react';

import { AcceptedChallengeRow } from '@/features/challenges/ChallengeRows';
import { ChallengesToAnswer } from '@/features/challenges/ChallengesToAnswer';
import { ComingUp } from '@/features/fixtures/ComingUp';
import { HomeScreen } from '@/features/home/HomeScreen';
import { MatchesInProgress } from '@/features/home/MatchesInProgress';
import { RecentResults } from '@/features/home/RecentResults';
import { ResultsToConfirm } from '@/features/matchSummary/ResultsToConfirm';
import { InboxBell } from '@/features/notifications/InboxBell';
import { RatingCards } from '@/features/profile/RatingCards';
import { LiveNow } from '@/features/spectator/LiveNow';
import { StreakPill } from '@/features/streaks/StreakPill';
import { NextTournamentMatch } from '@/features/tournaments/NextTournamentMatch';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen headerRight={<InboxBell />} heroTrailing={<StreakPill />}>
      <MatchesInProgress />
      <ResultsToConfirm />
      <ChallengesToAnswer />
      <RatingCards />
      <NextTournamentMatch />
      <ComingUp ChallengeRow={AcceptedChallengeRow} />
      <LiveNow />
      <RecentResults />
    </HomeScreen>
  );
}
