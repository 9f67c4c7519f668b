import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MatchSummaryScreen } from '@/features/matchSummary/MatchSummaryScreen';
import { OrganiserPanel } from '@/features/organiserTools/OrganiserPanel';

export default function MatchSummaryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchSummaryScreen matchId={id} renderSections={(match) => <OrganiserPanel match={match} />} />;
}
