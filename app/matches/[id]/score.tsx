import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveScoringScreen } from '@/features/liveScoring/LiveScoringScreen';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function ScoreRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LiveScoringScreen key={id} matchId={id} />;
}
