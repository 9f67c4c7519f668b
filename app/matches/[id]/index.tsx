import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnlockedAchievements } from '@/features/achievements/UnlockedAchievements';
import { MakeRecurringButton } from '@/features/fixtures/MakeRecurringButton';
import { useVisibilityAction } from '@/features/history/useVisibilityAction';
import { MatchSummaryScreen } from '@/features/matchSummary/MatchSummaryScreen';
import { OrganiserPanel } from '@/features/organiserTools/OrganiserPanel';
import { useMatchView } from '@/sync';

export default function MatchSummaryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const visibilityAction = useVisibilityAction(useMatchView(id).match);
  return (
    <MatchSummaryScreen
      matchId={id}
      menuActions={[visibilityAction]}
      renderRematchAlternative={(match) => <MakeRecurringButton match={match} />}
      renderSections={(match) => (
        <>
          <UnlockedAchievements match={match} />
          <OrganiserPanel match={match} />
        </>
      )}
    />
  );
}
