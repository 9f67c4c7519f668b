import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SpectatorScreen } from '@/features/spectator/SpectatorScreen';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function FollowRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SpectatorScreen key={id} matchId={id} />;
}
