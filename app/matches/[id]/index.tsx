import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MatchSummaryScreen } from '@/features/matchSummary/MatchSummaryScreen';

export default function MatchSummaryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchSummaryScreen matchId={id} />;
}
