import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveScoringScreen } from '@/features/liveScoring/LiveScoringScreen';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function ScoreRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* A thumb that slides on a zone must not start iOS's swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <LiveScoringScreen key={id} matchId={id} />
    </>
  );
}
